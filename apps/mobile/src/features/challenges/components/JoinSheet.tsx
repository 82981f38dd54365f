import { type Challenge, DisplayName, firstName } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, FailureBanner, Sheet, TextField } from '../../../components/index.ts';
import { useProfile, useSchemaForm } from '../../../hooks/index.ts';
import { useJoinChallenge } from '../hooks/useChallengeData.ts';

const Entrant = z.object({ displayName: DisplayName });

export function JoinSheet({
  challenge,
  onClose,
}: {
  challenge: Challenge;
  onClose: () => void;
}): ReactNode {
  const { id, title, joined, joinedAs } = challenge;
  const { displayName } = useProfile();
  const join = useJoinChallenge();
  const form = useSchemaForm(Entrant, { displayName: joinedAs ?? firstName(displayName) }, body =>
    join.mutateAsync({ params: { id }, body }).then(onClose),
  );
  return (
    <Sheet
      title="Your leaderboard name"
      caption={title}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={
        <Button
          text={joined ? 'Save name' : 'Join'}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <TextField
        label="Name that others will see"
        hint="Other members and clinic staff see this name and your total, and nothing else. A nickname is fine."
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
      <FailureBanner message={form.error} />
    </Sheet>
  );
}
