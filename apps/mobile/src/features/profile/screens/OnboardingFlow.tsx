import { parseOrRefuse, ProfileInput } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { useMemberData } from '../../../hooks/index.ts';
import { present } from '../../../services/present.ts';
import type { Answers } from '../components/OnboardingStep.tsx';
import { AboutYouStep } from './AboutYouStep.tsx';
import { EverydayLifeStep } from './EverydayLifeStep.tsx';
import { StartingPointStep } from './StartingPointStep.tsx';
import { TreatmentStep } from './TreatmentStep.tsx';

const STEPS = [AboutYouStep, StartingPointStep, EverydayLifeStep, TreatmentStep];

/** Answers stay in memory until the last step, so nothing is stored for someone who is turned away. */
export function OnboardingFlow(): ReactNode {
  const { profile } = useMemberData();
  const [{ index, answers }, setProgress] = useState<{ index: number; answers: Answers }>({
    index: 0,
    answers: {},
  });
  const Step = STEPS[index] ?? AboutYouStep;
  const move = (by: number, more: Answers): void =>
    setProgress({ index: index + by, answers: { ...answers, ...more } });

  const next = async (more: Answers): Promise<void> => {
    if (index + 1 < STEPS.length) move(1, more);
    else
      await profile.onboard(
        parseOrRefuse(ProfileInput, { ...answers, ...more, timeZone: present().timeZone }),
      );
  };

  return (
    <Step
      number={index + 1}
      outOf={STEPS.length}
      answers={answers}
      onDone={next}
      onBack={index > 0 ? more => move(-1, more) : undefined}
    />
  );
}
