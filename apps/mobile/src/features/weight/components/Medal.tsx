import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../../../components/index.ts';
import { pale, radius, themedStyles, useColors } from '../../../theme/index.ts';

const CONFETTI_COLORS = ['calories', 'brand', 'steps', 'bmi', 'water'] as const;
const PIECES = 14;

function Confetto({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactNode {
  const backgroundColor = useColors()[CONFETTI_COLORS[index % CONFETTI_COLORS.length] ?? 'brand'];
  const angle = (index / PIECES) * 2 * Math.PI;
  const reach = 104 + (index % 3) * 14;
  const flight = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.cos(angle) * reach * progress.value },
      { translateY: Math.sin(angle) * reach * 0.7 * progress.value },
      { rotate: `${index * 50 * progress.value}deg` },
    ],
  }));
  return <Animated.View style={[useStyles().confetto, { backgroundColor }, flight]} />;
}

/** Springs in and throws confetti. Reanimated skips to the end if the system asks for less motion. */
export function Medal({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: 700, easing: Easing.out(Easing.back(1.6)) })),
    [progress],
  );
  const entrance = useAnimatedStyle(() => ({ transform: [{ scale: progress.value }] }));

  return (
    <View aria-hidden style={styles.stage}>
      {Array.from({ length: PIECES }, (_, index) => (
        <Confetto key={index} index={index} progress={progress} />
      ))}
      <Animated.View testID="medal" style={[styles.halo, entrance]}>
        <View style={styles.medal}>
          <Text variant="display" color="onHero" allowFontScaling={false}>
            {text}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles(colors => ({
  stage: { ...centred, height: 200 },
  halo: { padding: 12, borderRadius: radius.round, backgroundColor: pale(colors.brand) },
  medal: {
    ...centred,
    width: 116,
    height: 116,
    borderRadius: radius.round,
    borderWidth: 6,
    borderColor: colors.brand,
    backgroundColor: colors.brandDeep,
  },
  confetto: { position: 'absolute', width: 12, height: 6, borderRadius: radius.round },
}));
