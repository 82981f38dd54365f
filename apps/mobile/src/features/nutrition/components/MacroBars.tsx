import {
  formatWhole,
  MACRO_NAMES,
  MACROS,
  type Nutrients,
  type PlanTargets,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Column, ProgressBar, Row, Text } from '../../../components/index.ts';

interface MacroBarsProps {
  totals: Nutrients;
  /** Without a plan there are figures and no bars. */
  targets: PlanTargets | undefined;
  small?: boolean;
}

export function MacroBars({ totals, targets, small }: MacroBarsProps): ReactNode {
  const variant = small ? 'caption' : 'secondary';
  return MACROS.map(macro => {
    const target = targets?.[`${macro}Target`];
    return (
      <Column key={macro} gap={small ? 'xxs' : 'xs'}>
        <Row wrap gap="xxs" justify="space-between">
          <Text variant={variant} color="muted">
            {MACRO_NAMES[macro]}
          </Text>
          <Text variant={variant} color="muted">
            <Text variant={variant} weight="semibold">
              {formatWhole(totals[macro])}
            </Text>
            {target === undefined ? ' g' : ` / ${formatWhole(target)} g`}
          </Text>
        </Row>
        {target !== undefined && (
          <ProgressBar value={totals[macro]} target={target} color={macro} />
        )}
      </Column>
    );
  });
}
