import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { art, starPath } from '@/ui';
import { getSaiDestination, ROUND_NUMBERS } from '../counter/rounds';
import { useStrings } from '../strings';
import { Diagram, DiagramLabel } from './diagram';

const FIRST_LANE_Y = 16;
const LANE_SPACING = 22;
const ROUTE_PATH =
  'M72 16H216a11 11 0 0 1 0 22H84a11 11 0 0 0 0 22H216a11 11 0 0 1 0 22H84a11 11 0 0 0 0 22H216a11 11 0 0 1 0 22H84a11 11 0 0 0 0 22H228';

function Hill({ x, name }: { x: number; name: string }): ReactNode {
  return (
    <G transform={`translate(${x} 92)`}>
      <Path d="M-30 0 -21 -22 -13 -25 -3 -44 8 -30 17 -25 30 0Z" fill={art.marbleShade} />
      <Path d="M-3 -44 8 -30 17 -25 30 0H6L-5 -20Z" fill={art.stone} />
      <DiagramLabel x={0} y={15}>
        {name}
      </DiagramLabel>
    </G>
  );
}

export function SaiDiagram(): ReactNode {
  const t = useStrings();
  return (
    <Diagram description={t('diagram.sai')} height={164} caption={t('diagram.greenLights')}>
      <Hill x={31} name={t('hill.safa')} />
      <Hill x={268} name={t('hill.marwah')} />
      <Rect x={96} y={2} width={32} height={160} fill={art.signalGreen} opacity={0.3} />
      <Path
        d="M96 2V162M128 2V162"
        stroke={art.signalGreen}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Path d={ROUTE_PATH} fill="none" stroke={art.marble} strokeWidth={2.5} />
      {ROUND_NUMBERS.map((length, index) => (
        <G key={length} transform={`translate(172 ${FIRST_LANE_Y + index * LANE_SPACING})`}>
          <Path
            d="M-13 -9H8L17 0 8 9H-13Z"
            fill={art.marble}
            transform={getSaiDestination(length) === 'marwah' ? undefined : 'scale(-1 1)'}
          />
          <DiagramLabel x={0} y={0} color={art.kiswah}>
            {String(length)}
          </DiagramLabel>
        </G>
      ))}
      <Circle cx={72} cy={16} r={6} fill={art.gold} />
      <Path d={starPath(230, 148, 10)} fill={art.gold} />
    </Diagram>
  );
}
