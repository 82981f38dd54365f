import { sort } from 'd3-array';
import { type ReactNode, useState } from 'react';
import {
  LinkButton,
  ListRow,
  RowCard,
  Screen,
  Section,
  SyncMark,
  Tag,
} from '../../../components/index.ts';
import { useLogs } from '../../../hooks/index.ts';
import { PermissionBanner } from '../components/PermissionBanner.tsx';
import { type EditedReminder, ReminderSheet } from '../components/ReminderSheet.tsx';
import { repeatText } from '../components/weekdays.ts';
import { useDoseReminder } from '../hooks/useDoseReminder.ts';
import { useReminderPermission } from '../hooks/useReminderPermission.ts';

const PERMISSION_NAMES = {
  granted: 'Allowed',
  inexact: 'Allowed',
  denied: 'Turned off',
  unasked: 'Not allowed yet',
};

const HABITS = [
  { kind: 'weigh_in', title: 'Weigh-in', time: '07:30' },
  { kind: 'water', title: 'Water', time: '11:00' },
] as const;

function OnOrOff({ enabled }: { enabled: boolean }): ReactNode {
  return enabled ? <Tag text="On" tone="success" /> : <Tag text="Off" />;
}

export function RemindersScreen(): ReactNode {
  const reminders = sort(useLogs('reminder'), ({ time }) => time);
  const dose = useDoseReminder();
  const { permission, change } = useReminderPermission();
  const [edited, setEdited] = useState<EditedReminder>();

  return (
    <Screen title="Reminders">
      <PermissionBanner />
      {permission && permission !== 'unsupported' && (
        <RowCard>
          <ListRow
            title="Notifications"
            detail={PERMISSION_NAMES[permission]}
            onPress={() => void change()}
          />
        </RowCard>
      )}
      <Section title="Your care">
        <RowCard>
          <ListRow
            title="Doses"
            detail={`${dose.time} on each dose day`}
            end={<OnOrOff enabled={dose.enabled} />}
            onPress={() => setEdited({ reminder: dose })}
          />
          <ListRow title="Consultations" detail="A day before, and 15 minutes before" />
        </RowCard>
      </Section>
      {HABITS.map(({ kind, title, time }) => {
        const own = reminders.filter(reminder => reminder.kind === kind);
        const noun = `${title.toLowerCase()} reminder`;
        const add = (): void =>
          setEdited({ reminder: { kind, time, weekday: null, enabled: true } });
        return (
          <Section
            key={kind}
            title={title}
            action={
              own.length > 0 && <LinkButton text="Add" label={`Add a ${noun}`} onPress={add} />
            }
          >
            <RowCard>
              {own.length === 0 && <ListRow title={`Add a ${noun}`} onPress={add} />}
              {own.map(reminder => (
                <ListRow
                  key={reminder.id}
                  title={reminder.time}
                  detail={repeatText(reminder.weekday)}
                  end={<OnOrOff enabled={reminder.enabled} />}
                  footer={<SyncMark entry={reminder} />}
                  onPress={() => setEdited({ reminder, id: reminder.id })}
                />
              ))}
            </RowCard>
          </Section>
        );
      })}
      {edited && <ReminderSheet {...edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
