import { type Dose, formatDate } from '@stepwell/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { ChoiceField } from '../../../components/index.ts';
import type { Treatment } from '../hooks/useTreatment.ts';
import { ChangeRow } from './ChangeRow.tsx';
import { whenText } from './doseWords.ts';

const MOST_CHOICES = 5;

interface DosePickerProps {
  treatment: Treatment;
  dose: Dose;
  /** Without it, the dose is only named. */
  onPick?: (id: string) => void;
  /** Set when the member has to choose. */
  error?: string;
}

export function DosePicker({
  treatment: { doses, moment },
  dose,
  onPick,
  error,
}: DosePickerProps): ReactNode {
  const [choices, setChoices] = useState<Dose[]>();
  const others = doses
    .filter(({ id, status }) => status !== 'taken' && id !== dose.id)
    .slice(-MOST_CHOICES);

  const nameOf = ({ id, status, dueDate, dueAt }: Dose): string => {
    if (onPick && status === 'taken')
      return `Extra dose (${formatDate(dueDate, 'd MMM')} is already logged)`;
    if (onPick && !doses.some(scheduled => scheduled.id === id)) return 'Outside your schedule';
    return `Due ${whenText(dueAt, moment)}`;
  };

  if (error && !choices) setChoices([dose, ...others]);
  if (choices && onPick) {
    const options = Object.fromEntries(choices.map(choice => [choice.id, nameOf(choice)]));
    return (
      <ChoiceField
        label="Which dose"
        options={options}
        value={error ? null : dose.id}
        error={error}
        onChange={onPick}
      />
    );
  }
  const offer = onPick && others.length > 0 ? () => setChoices([dose, ...others]) : undefined;
  return <ChangeRow icon={Calendar} label="Which dose" value={nameOf(dose)} onChange={offer} />;
}
