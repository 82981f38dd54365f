import { authRoutes, CODE_LENGTH } from '@stepwell/domain';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useEffect, useState } from 'react';
import {
  BackButton,
  Button,
  Column,
  FailureBanner,
  IconDisc,
  LinkButton,
  Row,
  Screen,
  Text,
  toast,
  useHardwareBack,
} from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/index.ts';
import { messageOf } from '../../../services/http.ts';
import { CodeCells } from '../components/CodeCells.tsx';
import { useAuth } from '../hooks/useAuth.ts';

const RESEND_SECONDS = 45;

function Resend({ email }: { email: string }): ReactNode {
  const auth = useAuth();
  const [wait, setWait] = useState(RESEND_SECONDS);
  useEffect(() => {
    const timer = setInterval(() => setWait(seconds => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  const resend = (): void => {
    setWait(RESEND_SECONDS);
    auth.requestCode(email).then(
      () => toast('A new code is on its way.'),
      (error: unknown) => toast(messageOf(error), { tone: 'danger' }),
    );
  };

  if (wait === 0) return <LinkButton text="Send again" onPress={resend} />;
  return (
    <Text
      variant="label"
      weight="regular"
      color="muted"
    >{`Send again in 0:${String(wait).padStart(2, '0')}`}</Text>
  );
}

export function CodeScreen({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const auth = useAuth();
  const form = useSchemaForm(authRoutes.verifyCode.body, { email, code: '' }, ({ code }) =>
    auth.signIn(email, code),
  );
  const code = form.field('code');
  useHardwareBack(onBack);

  const type = (digits: string): void => {
    code.onChange(digits);
    if (digits.length === CODE_LENGTH && digits !== code.value) form.submit();
  };

  return (
    <Screen
      header={
        <Row>
          <BackButton onPress={onBack} />
        </Row>
      }
    >
      <Column gap="lg">
        <IconDisc icon={MailCheck} size={56} />
        <Column gap="xs">
          <Text variant="title" role="heading">
            Check your e-mail
          </Text>
          <Text variant="body" color="muted">{`Enter the ${CODE_LENGTH}-digit code sent to`}</Text>
          <Text variant="body" weight="semibold">
            {email}
          </Text>
        </Column>
        <CodeCells {...code} onChange={type} />
        <FailureBanner message={form.error} />
        <Button
          text="Continue"
          disabled={code.value.length < CODE_LENGTH}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
        <Row justify="space-between" wrap>
          <Resend email={email} />
          <LinkButton text="Change e-mail" onPress={onBack} />
        </Row>
      </Column>
    </Screen>
  );
}
