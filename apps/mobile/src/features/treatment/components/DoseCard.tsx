import {
  dateIn,
  dayAndTime,
  doseText,
  justMissed,
  type Prescription,
  shortDate,
  takenDoses,
} from '@stepwell/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactNode, useState } from 'react';
import { Button, Loaded } from '../../../components/index.ts';
import { useClinic } from '../../../hooks/index.ts';
import { useFirstSteps } from '../hooks/useFirstSteps.ts';
import { useLastTakenText } from '../hooks/useLastTakenText.ts';
import { type Treatment, useTreatment } from '../hooks/useTreatment.ts';
import { CheckInSheet } from './CheckInSheet.tsx';
import { DoseSheet } from './DoseSheet.tsx';
import { DoseWarnings } from './DoseWarnings.tsx';
import { medicineIcon, whenText } from './doseWords.ts';
import { HeroCard } from './HeroCard.tsx';
import { ReminderState } from './ReminderState.tsx';

function NoPrescription(): ReactNode {
  const { title, text, action } = useFirstSteps();
  return (
    <HeroCard
      icon={Stethoscope}
      overline="No prescription yet"
      headline={title}
      text={text}
      action={action && <Button look="onHero" small {...action} />}
    />
  );
}

function NoDoseDue({
  treatment,
  stop,
  footnote,
}: {
  treatment: Treatment;
  stop: Prescription;
  footnote: string;
}): ReactNode {
  const { next, moment } = treatment;
  const isPause = stop.status === 'paused';
  const stopped = `${stop.doctorName} has ${stop.status} ${stop.medicine} from ${shortDate(stop.effectiveOn, moment.today)}.`;
  return (
    <HeroCard
      icon={isPause ? CirclePause : CircleCheck}
      overline="No dose due"
      headline={`Treatment ${stop.status}`}
      text={next ? `${stopped} Your next dose is ${whenText(next.dueAt, moment)}.` : stopped}
      footnote={footnote}
    />
  );
}

function Lead({
  treatment,
  onOpen,
}: {
  treatment: Treatment;
  onOpen: (sheet: 'dose' | 'checkIn') => void;
}): ReactNode {
  const { current, coming, doses, next, moment } = treatment;
  const lastTakenText = useLastTakenText(treatment);
  if (!current) return <NoPrescription />;
  if (current.status !== 'active')
    return <NoDoseDue treatment={treatment} stop={current} footnote={lastTakenText} />;
  if (!next)
    return <NoDoseDue treatment={treatment} stop={coming ?? current} footnote={lastTakenText} />;

  // Between doses the card does not invite another.
  const isWaiting = next.dueDate <= moment.today || !!justMissed(doses, moment);
  const last = takenDoses(doses).at(-1);
  const tookToday = !!last && dateIn(last.takenAt, moment.timeZone) === moment.today;
  return (
    <HeroCard
      icon={medicineIcon(next)}
      overline={next.dueAt <= moment.now ? 'Next dose · due now' : 'Next dose'}
      corner={<ReminderState />}
      headline={dayAndTime(next.dueAt, moment)}
      text={doseText(next)}
      footnote={lastTakenText}
      action={
        isWaiting ? (
          <Button text="Log dose" look="onHero" small onPress={() => onOpen('dose')} />
        ) : (
          tookToday && (
            <Button text="Check in" look="onHero" small onPress={() => onOpen('checkIn')} />
          )
        )
      }
    />
  );
}

export function DoseCard(): ReactNode {
  const [sheet, setSheet] = useState<'dose' | 'checkIn'>();
  const close = (): void => setSheet(undefined);
  // Fetched from the first screen, so that "Feeling unwell?" has its numbers when there is no signal.
  useClinic();
  return (
    <Loaded query={useTreatment()} skeleton={[150]}>
      {treatment => (
        <>
          <Lead treatment={treatment} onOpen={setSheet} />
          <DoseWarnings treatment={treatment} />
          {sheet === 'dose' && (
            <DoseSheet treatment={treatment} request={{ status: 'taken' }} onClose={close} />
          )}
          {sheet === 'checkIn' && <CheckInSheet onClose={close} />}
        </>
      )}
    </Loaded>
  );
}
