import { planChanges, type PlanContent, type PlanVersion } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Button, Text } from '../../../../components/index.ts';
import type { Bound } from '../../../../hooks/index.ts';
import { ChangesCard } from '../ChangesCard.tsx';

interface NewerVersionProps {
  versions: PlanVersion[];
  /** The last version that the author has seen. */
  basedOn: Bound<number>;
  written?: PlanContent;
}

/** Shows a version that was published behind the author's back, which they must read to go on. */
export function NewerVersion({ versions, basedOn, written }: NewerVersionProps): ReactNode {
  const current = versions.at(-1);
  if (!current || current.version === basedOn.value) return null;
  const isOwn =
    current.version === basedOn.value + 1 && written && planChanges(current, written).count === 0;
  if (isOwn) return null;
  return (
    <ChangesCard
      tone="warning"
      title={`Version ${current.version} was published while you were writing`}
      plan={current}
      since={versions[basedOn.value - 1]}
    >
      <Text variant="secondary">Your draft is kept. It does not include these changes.</Text>
      <Button
        text={`I’ve read version ${current.version}`}
        look="plain"
        small
        onPress={() => basedOn.onChange(current.version)}
      />
    </ChangesCard>
  );
}
