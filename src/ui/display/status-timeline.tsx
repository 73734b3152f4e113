import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCommon } from '@/platform/i18n';
import { Column, Row } from '../basics/flow';
import { IconWell, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import type { Tone } from '../theme/palettes';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';

export interface TimelineStep {
  title: string;
  detail?: string;
  state: 'done' | 'current' | 'upcoming' | 'failed';
}

const MARKS: Record<TimelineStep['state'], { icon: IconName; tone: Tone }> = {
  done: { icon: 'check-bold', tone: 'accent' },
  current: { icon: 'clock-outline', tone: 'warning' },
  upcoming: { icon: 'circle-medium', tone: 'muted' },
  failed: { icon: 'close-thick', tone: 'danger' },
};

export function StatusTimeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const styles = useStyles();
  const t = useCommon();
  return (
    <View role="list">
      {steps.map(({ title, detail, state }, index) => {
        const last = index === steps.length - 1;
        return (
          <Row key={title} role="listitem" align="stretch">
            <Column accessible role="img" aria-label={t(`step.${state}`)} gap={0} align="center">
              <IconWell {...MARKS[state]} size={32} round />
              {!last && <View style={[styles.line, state === 'done' && styles.travelled]} />}
            </Column>
            <Column gap={0} grow style={[styles.words, !last && styles.spaced]}>
              <Text variant="bodyStrong" color={state === 'upcoming' ? 'muted' : 'text'}>
                {title}
              </Text>
              {detail ? (
                <Text variant="detail" color="muted">
                  {detail}
                </Text>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  line: { flex: 1, width: 2, backgroundColor: color.line },
  travelled: { backgroundColor: color.accent },
  words: { paddingTop: space.xs },
  spaced: { paddingBottom: space.xl },
}));
