import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { art } from '@/ui';
import { useStrings } from '../strings';
import { Diagram, Marker } from './diagram';

const PLANE_PATH =
  'M24 0Q24 -3.5 16 -3.5H6L-7 -22H-12L-5 -3.5H-15L-20 -10H-24L-21 0 -24 10H-20L-15 3.5H-5L-12 22H-7L6 3.5H16Q24 3.5 24 0Z';

export function MiqatDiagram(): ReactNode {
  const t = useStrings();
  return (
    <Diagram
      description={t('diagram.miqat')}
      height={130}
      legend={[
        t('diagram.changeClothes'),
        t('diagram.intendAtMiqat'),
        t('diagram.sayTalbiyah'),
        t('diagram.reachMakkah'),
      ]}
    >
      <Path
        d="M150 4Q114 65 150 126H286Q300 126 300 112V18Q300 4 286 4Z"
        fill={art.goldLight}
        opacity={0.12}
      />
      <Path
        d="M150 4Q114 65 150 126"
        fill="none"
        stroke={art.gold}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M58 65H218"
        stroke={art.marble}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={[0.1, 8]}
      />
      <Path d={PLANE_PATH} fill={art.marble} transform="translate(26 65)" />
      <G transform="translate(254 65)">
        <Circle r={35} fill={art.marble} />
        <Path d="M-19 -14 0 -8V23L-19 15Z" fill={art.kiswahShade} />
        <Path d="M19 -14 0 -8V23L19 15Z" fill={art.kiswah} />
        <Path d="M-19 -14 0 -20 19 -14 0 -8Z" fill={art.stone} />
        <Path d="M-19 -8 0 -2 19 -8V-4L0 2 -19 -4Z" fill={art.gold} />
      </G>
      <Marker x={82} y={65} index={0} />
      <Marker x={132} y={65} index={1} />
      <Marker x={182} y={65} index={2} />
      <Marker x={254} y={108} index={3} />
    </Diagram>
  );
}
