import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../basics/flow';
import { IconWell, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { useIsLargeText } from '../theme/large-text';
import type { GradientName } from '../theme/palettes';
import { GradientPanel } from './hero';

interface TileProps {
  title: string;
  detail?: string;
  icon: IconName;
  gradient: GradientName;
  onPress(): void;
}

export function Tile({ title, detail, icon, gradient, onPress }: TileProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={isLargeText ? styles.whole : styles.half}
    >
      <GradientPanel gradient={gradient} style={styles.panel}>
        <IconWell icon={icon} tone="glass" size={46} />
        <Column gap="xxs">
          <Text variant="heading" color="onHero">
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" color="onHeroSoft">
              {detail}
            </Text>
          ) : null}
        </Column>
      </GradientPanel>
    </Touchable>
  );
}

/** Two tiles a row, or one when the phone's text is large. */
export function TileGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row align="stretch" wrap>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { flexBasis: '100%' },
  panel: { flexGrow: 1 },
});
