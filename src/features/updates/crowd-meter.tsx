import { CROWD_LEVELS, type CrowdLevel } from '@marhala/core/updates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, Row, space, useTheme, type Color } from '@/ui';

interface CrowdMeterProps {
  level: CrowdLevel | null;
  color: Color;
  trackColor: Color;
  height: number;
}

/** Ascending bars, filled up to `level`. Decorative: the level is always written beside it. */
export function CrowdMeter({ level, color, trackColor, height }: CrowdMeterProps): ReactNode {
  const theme = useTheme();
  const filledCount = level ? CROWD_LEVELS.indexOf(level) + 1 : 0;
  return (
    <Row aria-hidden gap="xxs" align="flex-end">
      {CROWD_LEVELS.map((barLevel, index) => (
        <View
          key={barLevel}
          style={[
            styles.bar,
            {
              height: (height * (index + 2)) / (CROWD_LEVELS.length + 1),
              backgroundColor: theme.color[index < filledCount ? color : trackColor],
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: space.xs + space.xxs, borderRadius: radius.pill },
});
