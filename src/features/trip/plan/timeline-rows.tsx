import type { PrayerEntry, TravelEntry } from '@marhala/core/planner';
import type { City } from '@marhala/core/trip';
import { getTravelText } from '@marhala/core/trip-text';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { TIME_ICONS } from '@/features/prayer';
import { useCommon, useLanguage } from '@/platform/i18n';
import { Icon, makeStyles, radius, space, Text } from '@/ui';
import { useStrings } from '../strings';

export const MARKER_SIZE = 36;
const SMALL_MARKER_SIZE = 28;
/** From the top of a row to the centre of its marker. */
const MARKER_CENTER = space.xs + MARKER_SIZE / 2;

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface TimelineRowProps extends RowPosition {
  marker: ReactNode;
  children: ReactNode;
}

const ConnectorLine = memo(function ConnectorLine({ isFirst, isLast }: RowPosition): ReactNode {
  const styles = useStyles();
  return <View style={[styles.line, isFirst && styles.firstLine, isLast && styles.lastLine]} />;
});

const SmallMarker = memo(function SmallMarker(iconProps: ComponentProps<typeof Icon>): ReactNode {
  return (
    <View style={useStyles().smallMarker}>
      <Icon {...iconProps} />
    </View>
  );
});

export function TimelineRow({ marker, isFirst, isLast, children }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.row}>
      <ConnectorLine isFirst={isFirst} isLast={isLast} />
      {marker}
      {children}
    </View>
  );
}

interface PrayerRowProps extends RowPosition, Pick<PrayerEntry, 'prayer' | 'time'> {
  /** Given on the transfer day, which has prayers in both cities. */
  city?: City;
}

export const PrayerRow = memo(function PrayerRow({
  prayer,
  time,
  city,
  ...position
}: PrayerRowProps): ReactNode {
  const common = useCommon();
  const styles = useStyles();
  const marker = (
    <SmallMarker name={TIME_ICONS[prayer === 'jumuah' ? 'dhuhr' : prayer]} color="gold" />
  );
  return (
    <TimelineRow {...position} marker={marker}>
      <View accessible style={styles.text}>
        <Text variant="bodyStrong" color="gold" tabular>
          {time}
        </Text>
        <Text variant="bodyStrong" color="gold">
          {common(`prayer.${prayer}`)}
        </Text>
        <View style={styles.divider} />
        {city && (
          <Text variant="caption" color="muted">
            {common(`city.${city}`)}
          </Text>
        )}
      </View>
    </TimelineRow>
  );
});

export function TravelRow({ entry, ...position }: RowPosition & { entry: TravelEntry }): ReactNode {
  const t = useStrings();
  const travel = getTravelText(entry, useLanguage());
  const styles = useStyles();
  const marker = <SmallMarker name={entry.mode} size={18} color="muted" />;
  return (
    <TimelineRow {...position} marker={marker}>
      <View accessible style={styles.text}>
        <Text variant="detail" color="muted" tabular>
          {entry.time}
        </Text>
        <Text variant="detail" color="muted" grow>
          {entry.isReturn ? t('day.returnTravel', { travel }) : travel}
        </Text>
      </View>
    </TimelineRow>
  );
}

const useStyles = makeStyles(({ color }) => ({
  row: { flexDirection: 'row', gap: space.sm, paddingVertical: space.xs },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: MARKER_SIZE / 2 - 1,
    width: 2,
    backgroundColor: color.outline,
    opacity: 0.35,
  },
  firstLine: { top: MARKER_CENTER },
  lastLine: { height: MARKER_CENTER },
  smallMarker: {
    width: SMALL_MARKER_SIZE,
    height: SMALL_MARKER_SIZE,
    margin: (MARKER_SIZE - SMALL_MARKER_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.page,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    paddingStart: space.md + space.xxs,
  },
  divider: { flex: 1, height: 1, backgroundColor: color.trim, opacity: 0.35 },
}));
