import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column, type Glyph, Icon, Row, Text, Touchable } from '../../../components/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { radius, space, useColors } from '../../../theme/index.ts';

const STEPS =
  'M0 0v34a10 10 0 0 0 10 10h40a10 10 0 0 1 10 10v24a10 10 0 0 0 10 10h72a10 10 0 0 1 10 10V400h84V0z';

interface HeroCardProps {
  icon: Glyph;
  overline: string;
  corner?: ReactNode;
  headline: string;
  text: string;
  action?: ReactNode;
  footnote?: string;
}

/** The blue card that leads Today. Its words open Treatment. */
export function HeroCard({
  icon,
  overline,
  corner,
  headline,
  text,
  action,
  footnote,
}: HeroCardProps): ReactNode {
  const colors = useColors();
  const navigator = useNavigator();
  return (
    <Column gap="md" style={[styles.card, { backgroundColor: colors.hero }]}>
      <View aria-hidden style={styles.art}>
        <Svg width={236} height={400}>
          <Path d={STEPS} fill={colors.heroShade} />
        </Svg>
      </View>
      <Row wrap justify="space-between">
        <Row style={{ flexShrink: 1 }}>
          <Icon icon={icon} color="onHero" size={16} />
          <Text variant="overline" color="onHero">
            {overline}
          </Text>
        </Row>
        {corner}
      </Row>
      <Row wrap gap="md" align="flex-end">
        <Touchable
          namedByContent
          style={styles.words}
          onPress={() => navigator.popTo('Tabs', { screen: 'Treatment' })}
        >
          <Text variant={action && headline.length > 12 ? 'subtitle' : 'title'} color="onHero">
            {headline}
          </Text>
          <Text color="onHero">{text}</Text>
        </Touchable>
        {action}
      </Row>
      {!!footnote && (
        <Text variant="secondary" color="onHero">
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.card, overflow: 'hidden' },
  art: { position: 'absolute', top: 0, right: 0, bottom: 0, overflow: 'hidden' },
  words: { flexGrow: 1, flexBasis: 180, gap: space.xxs },
});
