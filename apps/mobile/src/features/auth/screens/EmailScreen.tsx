import { authRoutes } from '@stepwell/domain';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  Banner,
  Button,
  Column,
  FailureBanner,
  Logo,
  Row,
  Screen,
  Text,
  TextField,
} from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/index.ts';
import { MAX_FONT_SCALE } from '../../../theme/index.ts';
import { WelcomeArt } from '../components/WelcomeArt.tsx';
import { useAuth } from '../hooks/useAuth.ts';

const ENDINGS = {
  expired: 'You were signed out. Sign in again to carry on; nothing has been lost.',
  deleted: 'Your account and all of its data have been deleted.',
};

export function EmailScreen({
  email,
  onSent,
}: {
  email: string;
  onSent: (email: string) => void;
}): ReactNode {
  const auth = useAuth();
  const ended = useStore(auth.state, state => state.ended);
  const form = useSchemaForm(authRoutes.requestCode.body, { email }, async valid => {
    await auth.requestCode(valid.email);
    onSent(valid.email);
  });

  return (
    <Screen>
      <WelcomeArt />
      <Column gap="lg" style={{ flexGrow: 1 }}>
        <Row gap="md">
          <Logo size={52} />
          <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE.large}>
            Stepwell
          </Text>
        </Row>
        <Column gap="sm">
          <Text variant="display" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.large}>
            {'Weight care,\none step at a time.'}
          </Text>
          <Text variant="body" color="muted">
            Your treatment, your plan and your doctor, together in one place.
          </Text>
        </Column>
        {ended && <Banner tone="accent" text={ENDINGS[ended]} />}
        <TextField
          label="E-mail address"
          icon={Mail}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submit}
          {...form.field('email')}
        />
        <FailureBanner message={form.error} />
        <Button text="Send me a code" busy={form.isSubmitting} onPress={form.submit} />
        <Text variant="secondary" color="muted" align="center">
          No password needed. New here? Start the same way.
        </Text>
      </Column>
      <Text variant="caption" color="muted" align="center">
        For adults aged 18 and over.
      </Text>
    </Screen>
  );
}
