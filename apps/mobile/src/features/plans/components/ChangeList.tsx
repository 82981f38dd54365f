import {
  MEAL_SLOT_NAMES,
  type PlanChanges,
  planTargetText,
  TARGET_RULES,
  type TargetChange,
  type WordingChange,
} from '@stepwell/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Divider, Icon, Row, Text } from '../../../components/index.ts';
import { radius, space, themedStyles } from '../../../theme/index.ts';

function TargetRow({ change: { key, from, to } }: { change: TargetChange }): ReactNode {
  return (
    <Row wrap accessible justify="space-between">
      <Text weight="medium">{TARGET_RULES[key].name}</Text>
      <Text color="muted">
        {`${planTargetText(key, from)} → `}
        <Text weight="semibold" color="accent">
          {planTargetText(key, to)}
        </Text>
      </Text>
    </Row>
  );
}

function WordingRow({ change: { added, text, slot } }: { change: WordingChange }): ReactNode {
  const tone = added ? 'success' : 'danger';
  const meal = slot ? ` ${added ? 'to' : 'from'} ${MEAL_SLOT_NAMES[slot].toLowerCase()}` : '';
  return (
    <Column gap="xxs" accessible>
      <Row gap="xs">
        <Icon icon={added ? Plus : Minus} color={tone} size={14} />
        <Text variant="caption" weight="semibold" color={tone}>
          {`${added ? 'Added' : 'Removed'}${meal}`}
        </Text>
      </Row>
      <Text
        color={added ? 'text' : 'muted'}
        style={!added && { textDecorationLine: 'line-through' }}
      >
        {text}
      </Text>
    </Column>
  );
}

export function ChangeList({ changes }: { changes: Omit<PlanChanges, 'count'> }): ReactNode {
  const styles = useStyles();
  const rows = [...changes.targets, ...changes.wording];
  if (rows.length === 0) return null;
  return (
    <View style={styles.list}>
      {rows.map((change, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {'text' in change ? <WordingRow change={change} /> : <TargetRow change={change} />}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  list: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
}));
