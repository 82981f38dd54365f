import { formatWhole, lastDays, stepsOfDay, wallClock } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Card, RowCard, Text } from '../../../components/index.ts';
import { useLogs, useMoment } from '../../../hooks/index.ts';
import { StepChallenges } from '../../challenges/components/ChallengeLinks.tsx';
import { useTodaysTargets } from '../hooks/useTodaysTargets.ts';
import { HealthLinkRow } from '../components/HealthLinkParts.tsx';
import { StepArc } from '../components/StepArc.tsx';
import { TodayStepsForm } from '../components/StepsForms.tsx';
import { TargetTag } from '../components/TargetTag.tsx';
import { TrackerPage } from '../components/TrackerPage.tsx';
import { useHealthLink } from '../hooks/useHealthLink.ts';
import { steps } from '../trackers.tsx';

export function StepsScreen(): ReactNode {
  const { today, timeZone } = useMoment();
  const link = useHealthLink();
  const logs = useLogs('activity', lastDays(1, today));
  const total = stepsOfDay(logs);
  const target = useTodaysTargets()?.stepTarget;
  const reading = logs.find(log => log.source === 'health_store' && log.steps === total);

  return (
    <TrackerPage title="Steps" tracker={steps} belowChart={<StepChallenges />}>
      <Card>
        <StepArc share={target ? Math.min(1, total / target) : undefined}>
          <Text variant="overline" color="muted">
            Today
          </Text>
          <Text variant="hero" maxFontSizeMultiplier={1.1}>
            {formatWhole(total)}
          </Text>
          <Text color="muted" maxFontSizeMultiplier={1.4}>
            {target ? `of ${formatWhole(target)} steps` : 'steps'}
          </Text>
          {!!target && <TargetTag left={target - total} textOf={formatWhole} />}
        </StepArc>
        {reading && (
          <Text variant="caption" color="muted" align="center">
            {`From your health store at ${wallClock(link?.countedAt ?? reading.editedAt, timeZone).time}`}
          </Text>
        )}
      </Card>
      {link && !link.countedAt && (
        <>
          <TodayStepsForm />
          {link.status !== 'absent' && (
            <RowCard>
              <HealthLinkRow />
            </RowCard>
          )}
        </>
      )}
    </TrackerPage>
  );
}
