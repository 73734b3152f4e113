import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { starPath } from '../art/star-path';
import { Column, Row } from '../basics/flow';
import { Icon, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import type { GradientName } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { Hero } from './hero';

const EMBLEM_SIZE = 76;
const CENTER = EMBLEM_SIZE / 2;
const OUTER_STAR = starPath(CENTER, CENTER, CENTER - 1);
const INNER_STAR = starPath(CENTER, CENTER, CENTER - 7);

interface EmblemHeroProps {
  icon: IconName;
  gradient?: GradientName;
  eyebrow?: string;
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** A hero with its title beside an icon inside an eight-point star. */
export function EmblemHero({
  icon,
  gradient,
  eyebrow,
  title,
  detail,
  children,
}: EmblemHeroProps): ReactNode {
  const { color } = useTheme();
  return (
    <Hero gradient={gradient}>
      <Row>
        <Column gap="xs" grow>
          {eyebrow ? (
            <Text variant="eyebrow" color="heroGold">
              {eyebrow}
            </Text>
          ) : null}
          <Text role="heading" aria-level={2} variant="title" color="onHero">
            {title}
          </Text>
        </Column>
        <View aria-hidden style={styles.emblem}>
          <Svg width={EMBLEM_SIZE} height={EMBLEM_SIZE} style={StyleSheet.absoluteFill}>
            <Path d={OUTER_STAR} fill={color.heroShade} stroke={color.trim} strokeWidth={1.5} />
            <Path d={INNER_STAR} fill={color.heroGlass} />
          </Svg>
          <Icon name={icon} size={30} color="heroGold" />
        </View>
      </Row>
      {detail ? (
        <Text variant="detail" color="onHeroSoft">
          {detail}
        </Text>
      ) : null}
      {children}
    </Hero>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
