import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { art, starPath } from '@/ui';
import { useStrings } from '../strings';
import { Diagram, Marker } from './diagram';

const ARROW_ANGLES = [-40, -130, -220, -310];

/** The Kaaba from above with north at the top, so the Black Stone is its east corner. */
export function TawafDiagram(): ReactNode {
  const t = useStrings();
  return (
    <Diagram
      description={t('diagram.tawaf')}
      height={210}
      legend={[
        t('diagram.blackStone'),
        t('diagram.maqamIbrahim'),
        t('diagram.hijrIsmail'),
        t('diagram.yemeniCorner'),
      ]}
    >
      <G transform="translate(150 105)">
        <Circle r={104} fill="none" stroke={art.gold} strokeWidth={1.5} />
        <Circle r={99} fill={art.marble} />
        <G fill="none" stroke={art.marbleShade} strokeWidth={3} strokeLinecap="round">
          <Circle r={92} strokeDasharray={[0.1, 7.93]} />
          <Circle r={72} strokeDasharray={[0.1, 7.98]} />
        </G>
        <Circle r={82} fill="none" stroke={art.domeShade} strokeWidth={4} />
        {ARROW_ANGLES.map((angle) => (
          <Path
            key={angle}
            d="M82 -11 91 7 82 3 73 7Z"
            fill={art.domeShade}
            transform={`rotate(${angle})`}
          />
        ))}
        <Path d="M28 0H99" stroke={art.goldDeep} strokeWidth={2} strokeDasharray={[5, 3]} />
        <Path
          d="M-32 -6A19 19 0 1 1 -6 -32"
          fill="none"
          stroke={art.stone}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
        <Path d="M0 -28 28 0 0 28 -28 0Z" fill={art.kiswah} />
        <Path
          d="M0 -21 21 0 0 21 -21 0Z"
          fill={art.kiswahShade}
          stroke={art.gold}
          strokeWidth={2}
        />
        <Circle cx={28} r={4.5} fill={art.kiswah} stroke={art.marbleShade} strokeWidth={2} />
        <Path d={starPath(27, -29, 6)} fill={art.goldDeep} />
        <Marker x={52} y={0} index={0} />
        <Marker x={39} y={-44} index={1} />
        <Marker x={-56} y={-19} index={2} />
        <Marker x={0} y={42} index={3} />
      </G>
    </Diagram>
  );
}
