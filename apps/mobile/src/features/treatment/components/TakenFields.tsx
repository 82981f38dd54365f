import { dayAndTime, gapEndsAt, takenDoses, wallClock } from '@stepwell/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Banner, DateField, TimeField } from '../../../components/index.ts';
import type { DoseForm } from '../hooks/useDoseForm.ts';
import type { Treatment } from '../hooks/useTreatment.ts';
import { ChangeRow } from './ChangeRow.tsx';
import { CheckInFields } from './CheckInFields.tsx';
import { GapWarning } from './DoseWarnings.tsx';
import { isTablet } from './doseWords.ts';
import { SitePicker } from './SitePicker.tsx';

type TakenFieldsProps = DoseForm & { treatment: Treatment };

/** Shown before the injection, where the confirmation at saving may come after it. */
function Caution({
  treatment: { doses, moment },
  dose,
  version,
  takenAt,
}: TakenFieldsProps): ReactNode {
  const last = takenDoses(doses).findLast(earlier => earlier.takenAt.slice(0, 16) <= takenAt);
  if (last && takenAt < gapEndsAt(last)) return <GapWarning last={last} moment={moment} />;
  const text = 'Contact your doctor before you take a dose.';
  if (version && version.status !== 'active')
    return <Banner title={`Your treatment is ${version.status}.`} text={text} />;
  return dose?.status === 'taken' && <Banner title="No dose is due." text={text} />;
}

export function TakenFields(props: TakenFieldsProps): ReactNode {
  const { treatment, form, version, takenAt, edited } = props;
  const { moment, doses } = treatment;
  const { value: typed, onChange, error } = form.field('takenAt');
  return (
    <>
      {typed ? (
        <>
          <DateField
            label="Day taken"
            max={moment.today}
            value={typed.date}
            onChange={date => onChange({ ...typed, date })}
          />
          <TimeField
            label="Time taken"
            value={typed.time}
            onChange={time => onChange({ ...typed, time })}
            error={error}
          />
        </>
      ) : (
        <ChangeRow
          icon={Clock}
          label="Time taken"
          value={dayAndTime(takenAt, moment)}
          onChange={() => onChange(wallClock(takenAt, moment.timeZone))}
        />
      )}
      {!edited?.takenAt && <Caution {...props} />}
      {version && !isTablet(version) && (
        <SitePicker
          earlier={edited ? [] : takenDoses(doses)}
          moment={moment}
          {...form.field('site')}
        />
      )}
      {!edited && (
        <CheckInFields
          label="Any symptoms since your last dose?"
          optional
          {...form.field('checkIn')}
        />
      )}
    </>
  );
}
