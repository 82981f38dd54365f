import { type LogFields, reminderLog } from '@stepwell/domain';
import type { ReactNode } from 'react';
import {
  Button,
  Chip,
  DeleteLogButton,
  FailureBanner,
  Field,
  Row,
  Sheet,
  SwitchField,
  TimeField,
} from '../../../components/index.ts';
import { newId, useLogStore, useSchemaForm } from '../../../hooks/index.ts';
import { PermissionBanner } from './PermissionBanner.tsx';
import { repeatText } from './weekdays.ts';

const TITLES = { dose: 'Dose reminder', water: 'Water reminder', weigh_in: 'Weigh-in reminder' };
const REPEATS = [null, 1, 2, 3, 4, 5, 6, 0];

export interface EditedReminder {
  reminder: LogFields<'reminder'>;
  /** The record to replace. A dose time has none: the old records keep past doses where they were. */
  id?: string;
}

export function ReminderSheet({
  reminder,
  id,
  onClose,
}: EditedReminder & { onClose: () => void }): ReactNode {
  const logs = useLogStore();
  const title = TITLES[reminder.kind];
  const isDose = reminder.kind === 'dose';
  const form = useSchemaForm(reminderLog.fields, reminder, fields => {
    logs.save('reminder', id ?? newId(), fields);
    onClose();
  });
  const weekday = form.field('weekday');

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={
        <>
          <FailureBanner message={form.error} />
          <Button text="Save reminder" onPress={form.submit} />
          {!!id && (
            <DeleteLogButton
              entry={{ type: 'reminder', id }}
              description={`${title} at ${reminder.time}`}
              onDeleted={onClose}
            />
          )}
        </>
      }
    >
      <TimeField
        label={isDose ? 'Dose time' : 'Time'}
        hint={isDose ? 'Your doses fall due at this time. Your doctor sets the day.' : undefined}
        {...form.field('time')}
      />
      {!isDose && (
        <Field label="Repeat">
          <Row wrap role="radiogroup" aria-label="Repeat" style={{ rowGap: 0 }}>
            {REPEATS.map(day => (
              <Chip
                key={String(day)}
                text={repeatText(day)}
                selected={day === weekday.value}
                onPress={() => weekday.onChange(day)}
              />
            ))}
          </Row>
        </Field>
      )}
      <SwitchField label="Remind me" {...form.field('enabled')} />
      {isDose && <PermissionBanner />}
    </Sheet>
  );
}
