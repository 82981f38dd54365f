import {
  dateIn,
  firstName,
  PlainDate,
  PlanReason,
  planReviewDate,
  type PlanVersion,
  plusDays,
  type Profile,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import {
  Button,
  DateField,
  FailureBanner,
  Sheet,
  TextField,
  toast,
} from '../../../../components/index.ts';
import { useMoment, useSchemaForm } from '../../../../hooks/index.ts';
import { useRecordNoChange } from '../../hooks/usePlanChecks.ts';
import { versionName } from '../../wording.ts';

interface NoChangeSheetProps {
  member: Profile;
  plan: PlanVersion;
  onClose: () => void;
}

export function NoChangeSheet({ member, plan, onClose }: NoChangeSheetProps): ReactNode {
  const today = dateIn(useMoment().now, member.timeZone);
  const { mutateAsync: record } = useRecordNoChange();
  const form = useSchemaForm(
    z.object({ reason: PlanReason, reviewOn: PlainDate }),
    { reason: '', reviewOn: planReviewDate(today) },
    async fields => {
      await record({
        params: { id: member.userId },
        body: { ...fields, kind: plan.kind, basedOn: plan.version },
      });
      onClose();
      toast(`Version ${plan.version} stays in force.`);
    },
  );
  return (
    <Sheet
      title="No change needed"
      caption={versionName(plan)}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={
        <>
          <FailureBanner message={form.error} />
          <Button text="Keep this version" busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <TextField
        label={`Note to ${firstName(member.displayName)}`}
        optional
        multiline
        {...form.field('reason')}
      />
      {plan.kind === 'care' && (
        <DateField label="Next review" min={plusDays(today, 1)} {...form.field('reviewOn')} />
      )}
    </Sheet>
  );
}
