import type { TimelineEntry } from '@marhala/core/planner';
import { clockToMinutes } from '@marhala/core/time';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { art, starPath } from '@/ui';
import { SCENE_WIDTH } from './skyline-paths';

const FIRST_MINUTE = clockToMinutes('03:00');
const LAST_MINUTE = clockToMinutes('23:00');
const RADIUS = 230;
const APEX_Y = 11;
const HALF_ANGLE = 0.8;

function getArcPoint(minute: number): { x: number; y: number } {
  const fraction = (minute - FIRST_MINUTE) / (LAST_MINUTE - FIRST_MINUTE);
  const angle = (2 * Math.min(1, Math.max(0, fraction)) - 1) * HALF_ANGLE;
  return {
    x: SCENE_WIDTH / 2 + RADIUS * Math.sin(angle),
    y: APEX_Y + RADIUS * (1 - Math.cos(angle)),
  };
}

function drawSegment(startMinute: number, endMinute: number): string {
  const start = getArcPoint(startMinute);
  const end = getArcPoint(endMinute);
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

function drawActivity(entry: TimelineEntry): string {
  if (entry.type !== 'item' || !entry.time || entry.dayOffset !== 0) return '';
  if (entry.item.kind === 'rest' || entry.item.kind === 'meal') return '';
  const startMinute = clockToMinutes(entry.time);
  return drawSegment(startMinute, startMinute + entry.item.minutes);
}

function drawPrayer(entry: TimelineEntry): string {
  if (entry.type !== 'prayer') return '';
  const { x, y } = getArcPoint(clockToMinutes(entry.time));
  return starPath(x, y, 6.5);
}

const STROKE = { fill: 'none', stroke: art.marble, strokeLinecap: 'round' } as const;

const DOTTED_ARC = (
  <Path
    d={drawSegment(FIRST_MINUTE, LAST_MINUTE)}
    {...STROKE}
    strokeWidth={1.5}
    strokeDasharray={[0.5, 5]}
    opacity={0.6}
  />
);

interface DayArcProps {
  entries: TimelineEntry[];
  /** `HH:MM`, for today only. */
  currentTime?: string;
}

/** The day as an arc over a `Skyline`: a star for each prayer and a stroke for each activity. */
export function DayArc({ entries, currentTime }: DayArcProps): ReactNode {
  const marker = currentTime ? getArcPoint(clockToMinutes(currentTime)) : null;
  return (
    <>
      {DOTTED_ARC}
      <Path d={entries.map(drawActivity).join('')} {...STROKE} strokeWidth={4} />
      <Path d={entries.map(drawPrayer).join('')} fill={art.goldLight} stroke={art.gold} />
      {marker && (
        <>
          <Circle cx={marker.x} cy={marker.y} r={11} fill={art.marble} opacity={0.3} />
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={6}
            fill={art.gold}
            stroke={art.marble}
            strokeWidth={2}
          />
        </>
      )}
    </>
  );
}
