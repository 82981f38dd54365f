import type { ProfileInput } from '@stepwell/domain';
import type { ReactNode } from 'react';
import {
  BackButton,
  Button,
  Column,
  FailureBanner,
  ProgressBar,
  Row,
  Screen,
  Text,
  useHardwareBack,
} from '../../../components/index.ts';
import { size } from '../../../theme/index.ts';

export type Answers = Partial<ProfileInput>;

export interface StepProps {
  number: number;
  outOf: number;
  answers: Answers;
  onDone: (answers: Answers) => Promise<void>;
  /** Given what the step holds so far, so that going back loses nothing. */
  onBack?: (answers: Answers) => void;
}

interface OnboardingStepProps extends Pick<StepProps, 'number' | 'outOf' | 'onBack'> {
  title: string;
  intro: string;
  soFar: Answers;
  form: { submit: () => void; isSubmitting: boolean; error?: string };
  children: ReactNode;
}

export function OnboardingStep({
  number,
  outOf,
  onBack,
  title,
  intro,
  soFar,
  form,
  children,
}: OnboardingStepProps): ReactNode {
  const back = onBack && ((): void => onBack(soFar));
  useHardwareBack(back);
  return (
    <Screen
      header={
        <Row style={{ minHeight: size.touch }}>
          {back && <BackButton onPress={back} />}
          {Array.from({ length: outOf }, (_, index) => (
            <Column key={index} grow>
              <ProgressBar value={index < number ? 1 : 0} target={1} color="brand" />
            </Column>
          ))}
          <Text variant="secondary" color="muted">{`${number} of ${outOf}`}</Text>
        </Row>
      }
      footer={
        <>
          <FailureBanner message={form.error} />
          <Button
            text={number === outOf ? 'Finish' : 'Continue'}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Column gap="lg">
        <Column gap="xs">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text variant="body" color="muted">
            {intro}
          </Text>
        </Column>
        {children}
      </Column>
    </Screen>
  );
}
