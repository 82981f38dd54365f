import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge, Icon, Logo, Text, Touchable } from '../components/index.ts';
import { radius, size, space, themedStyles } from '../theme/index.ts';
import type { TabEntry } from './feature.ts';

const useNoBadge = (): number => 0;

interface TabButtonProps {
  tab: TabEntry;
  selected: boolean;
  onRail: boolean;
  onPress: () => void;
}

function TabButton({
  tab: { title, icon, useBadge = useNoBadge },
  selected,
  onRail,
  onPress,
}: TabButtonProps): ReactNode {
  const styles = useStyles();
  const count = useBadge();
  const color = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      label={count > 0 ? `${title}, ${count} waiting` : title}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, onRail ? styles.railTab : styles.pillTab, selected && styles.selected]}
    >
      <Icon icon={icon} color={color} size={22} />
      <Text
        variant="tiny"
        weight={selected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {title}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

/** A floating pill on a phone, and a side rail in a wide window. */
export function TabBar({
  tabs,
  onRail,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabEntry[]; onRail: boolean }): ReactNode {
  const styles = useStyles();
  const buttons = tabs.map((tab, index) => (
    <TabButton
      key={tab.name}
      tab={tab}
      onRail={onRail}
      selected={index === state.index}
      onPress={() => navigation.navigate(tab.name)}
    />
  ));
  if (onRail) {
    return (
      <View style={[styles.rail, { paddingTop: insets.top + space.xl }]}>
        <Logo size={44} />
        <View role="tablist" aria-label="Main" style={styles.railTabs}>
          {buttons}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, space.md) }]}>
      <View role="tablist" aria-label="Main" style={[styles.pill, { maxWidth: tabs.length * 96 }]}>
        {buttons}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    width: '100%',
    height: size.tabBar,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  rail: {
    width: size.rail,
    alignItems: 'center',
    gap: space.xl,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.rail,
  },
  railTabs: { gap: space.sm },
  tab: { alignItems: 'center', justifyContent: 'center', gap: space.xxs },
  pillTab: { flexGrow: 1, borderRadius: radius.round },
  railTab: { width: 70, height: 62, borderRadius: radius.button },
  selected: { backgroundColor: colors.accentTint },
  badge: { position: 'absolute', top: space.xxs, left: '52%' },
}));
