import Salad from 'lucide-react-native/icons/salad';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { IconDisc } from '../../../components/index.ts';
import { space, useColors } from '../../../theme/index.ts';

const STEPS = 'M0 80H100q26 0 26 26v8q0 26 26 26H230q26 0 26 26v8q0 26 26 26H390V260H0Z';
const FIGURES = [
  { icon: Stethoscope, color: 'brand', left: '16%', top: 18 },
  { icon: Salad, color: 'steps', left: '49%', top: 78 },
  { icon: TrendingDown, color: 'bmi', left: '83%', top: 138 },
] as const;
const DISC = 56;
const SHORTEST_WINDOW = 740;

/** Left out on a short screen, where it would push the form out of view. */
export function WelcomeArt(): ReactNode {
  const { brand } = useColors();
  if (useWindowDimensions().height < SHORTEST_WINDOW) return null;
  return (
    <View aria-hidden style={styles.art}>
      <Svg width="100%" height={260} viewBox="0 0 390 260" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={brand} stopOpacity={0.28} />
            <Stop offset="1" stopColor={brand} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={STEPS} fill="url(#fade)" />
      </Svg>
      {FIGURES.map(({ icon, color, ...place }) => (
        <View key={color} style={[styles.figure, place]}>
          <IconDisc icon={icon} color={color} size={DISC} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  art: { marginHorizontal: -space.lg },
  figure: { position: 'absolute', marginLeft: -DISC / 2 },
});
