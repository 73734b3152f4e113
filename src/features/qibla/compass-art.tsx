import { getShortestRotation } from '@marhala/core/qibla';
import { memo, useId, type ReactNode } from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Svg,
  Text as SvgText,
} from 'react-native-svg';
import { art, fonts, starPath, typeScale } from '@/ui';
import { useStrings } from './strings';

const VIEW_BOX = '-170 -170 340 340';
const CARDINALS = ['north', 'east', 'south', 'west'] as const;
const NUMBERED_DEGREES = [30, 60, 120, 150, 210, 240, 300, 330];
/** The needle's tip would overlap a number that is nearer than this. */
const NEEDLE_CLEARANCE_DEGREES = 14;
const TICK_OUTER_RADIUS = 148;

function createTicksPath(stepDegrees: number, length: number): string {
  const innerRadius = TICK_OUTER_RADIUS - length;
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const radians = (index * stepDegrees * Math.PI) / 180;
    const x = Math.sin(radians);
    const y = Math.cos(radians);
    return `M${x * TICK_OUTER_RADIUS} ${y * TICK_OUTER_RADIUS}L${x * innerRadius} ${y * innerRadius}`;
  }).join('');
}

const MINOR_TICKS_PATH = createTicksPath(5, 6);
const MAJOR_TICKS_PATH = createTicksPath(30, 12);

/** The bezel and face, which do not rotate. */
export const CompassCase = memo(function CompassCase(): ReactNode {
  const bezelId = useId();
  const faceId = useId();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Defs>
        <LinearGradient id={bezelId} x1="0%" y1="0%" x2="100%" y2="100%">
          <Stop offset={0} stopColor={art.goldLight} />
          <Stop offset={0.5} stopColor={art.gold} />
          <Stop offset={1} stopColor={art.goldDeep} />
        </LinearGradient>
        <RadialGradient id={faceId}>
          <Stop offset={0.8} stopColor={art.marble} />
          <Stop offset={1} stopColor={art.marbleShade} />
        </RadialGradient>
      </Defs>
      <Circle r={168} fill={`url(#${bezelId})`} />
      <Circle r={161} fill="none" stroke={art.goldLight} strokeOpacity={0.7} />
      <Circle r={153} fill={`url(#${faceId})`} stroke={art.goldDeep} strokeWidth={1.5} />
    </Svg>
  );
});

/** The ticks and labels, with north at the top. */
export const CompassRose = memo(function CompassRose({ bearing }: { bearing: number }): ReactNode {
  const t = useStrings();
  const visibleDegrees = NUMBERED_DEGREES.filter(
    (degrees) => Math.abs(getShortestRotation(degrees, bearing)) > NEEDLE_CLEARANCE_DEGREES,
  );
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Path d={MINOR_TICKS_PATH} stroke={art.stone} />
      <Path d={MAJOR_TICKS_PATH} stroke={art.goldDeep} strokeWidth={2.5} />
      <G fill="none" stroke={art.gold} strokeOpacity={0.6}>
        <Circle r={100} />
        <Path d={starPath(0, 0, 100)} />
        <Path d={starPath(0, 0, 76)} transform="rotate(22.5)" />
        <Path d={starPath(0, 0, 58)} fill={art.goldLight} fillOpacity={0.5} />
      </G>
      {visibleDegrees.map((degrees) => (
        <SvgText
          key={degrees}
          y={-118}
          transform={`rotate(${degrees})`}
          textAnchor="middle"
          fontFamily={fonts.strong}
          fontSize={typeScale.label.fontSize}
          fill={art.goldDeep}
        >
          {degrees}
        </SvgText>
      ))}
      {CARDINALS.map((cardinal, index) => (
        <SvgText
          key={cardinal}
          y={-109}
          transform={`rotate(${index * 90})`}
          textAnchor="middle"
          fontFamily={fonts.display}
          fontSize={typeScale.headline.fontSize}
          fill={cardinal === 'north' ? art.compassNorth : art.kiswahShade}
        >
          {t(`cardinal.${cardinal}`)}
        </SvgText>
      ))}
    </Svg>
  );
});

/** The needle, pointing to the top, with the Kaaba at its tip. */
export const CompassNeedle = memo(function CompassNeedle(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Path d="M0 62 -13 0H0Z" fill={art.marbleShade} />
      <Path d="M0 62 13 0H0Z" fill={art.stone} />
      <Path d="M0 -122 -15 0H0Z" fill={art.dome} />
      <Path d="M0 -122 15 0H0Z" fill={art.domeShade} />
      <Circle r={16} fill={art.gold} stroke={art.goldDeep} strokeWidth={1.5} />
      <Circle r={6} fill={art.goldLight} />
      <Circle cy={-145} r={22} fill={art.marble} stroke={art.domeShade} strokeWidth={4} />
      <Rect x={-11} y={-157} width={22} height={24} rx={1.5} fill={art.kiswah} />
      <Path d="M-11 -152H11V-148.5H-11ZM2 -144H7V-135H2Z" fill={art.gold} />
    </Svg>
  );
});
