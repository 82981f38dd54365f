import { type ReactNode, useState } from 'react';
import { LinkButton } from './Button.tsx';
import { Card, RowCard } from './Card.tsx';
import { Text } from './Text.tsx';

const AT_FIRST = 5;
const EACH_TIME = 30;

interface LatestRowsProps<Item> {
  /** Oldest first. */
  items: readonly Item[];
  /** The plural, as in "weights". */
  noun: string;
  /** Gives a keyed `ListRow`. */
  renderRow: (item: Item, previous: Item | undefined) => ReactNode;
}

/** A card of the newest few, which grows on request. */
export function LatestRows<Item>({ items, noun, renderRow }: LatestRowsProps<Item>): ReactNode {
  const [count, setCount] = useState(AT_FIRST);
  const start = Math.max(0, items.length - count);
  if (items.length === 0)
    return (
      <Card>
        <Text color="muted">{`No ${noun} yet.`}</Text>
      </Card>
    );
  return (
    <>
      <RowCard>
        {items
          .slice(start)
          .map((item, index) => renderRow(item, items[start + index - 1]))
          .reverse()}
      </RowCard>
      {start > 0 && (
        <LinkButton text={`Show earlier ${noun}`} onPress={() => setCount(count + EACH_TIME)} />
      )}
    </>
  );
}
