import type { ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { art } from '@/ui';
import { useStrings } from '../strings';
import { Diagram, Marker } from './diagram';

const DIAGRAM_HEIGHT = 176;

interface BodyProps {
  faceAndArmsColor: string;
  hairColor: string;
  feetColor: string;
}

function Body({ faceAndArmsColor, hairColor, feetColor }: BodyProps): ReactNode {
  return (
    <G transform="translate(150 0)" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M-76 174V62Q-76 18 0 1 76 18 76 62V174Z" fill={art.goldLight} opacity={0.12} />
      <Path
        d="M-10 146V165L-20 167M10 146V165L20 167"
        fill="none"
        stroke={feetColor}
        strokeWidth={10}
      />
      <Path
        d="M-28 74 -34 86 -55 102M28 74 34 86 55 102"
        fill="none"
        stroke={faceAndArmsColor}
        strokeWidth={10}
      />
      <Ellipse cx={-58} cy={104} rx={8} ry={6.5} fill={faceAndArmsColor} />
      <Ellipse cx={58} cy={104} rx={8} ry={6.5} fill={faceAndArmsColor} />
      <Path d="M-19 112H19L18 150H2L0 124 -2 150H-18Z" fill={art.marbleShade} />
      <Path d="M-5 44H5V60H-5Z" fill={art.skin} />
      <Path
        d="M-6 53 0 59 6 53Q22 53 27 60L36 73 23 81 19 75 22 120H-22L-19 75 -23 81 -36 73 -27 60Q-22 53 -6 53Z"
        fill={art.marble}
      />
      <Ellipse cy={33} rx={13} ry={16} fill={faceAndArmsColor} />
      <Path
        d="M-14 31Q-16 13 0 13T14 31Q10 22 0 22T-14 31Z"
        fill={hairColor}
        stroke={art.kiswahShade}
      />
    </G>
  );
}

export function WuduDiagram(): ReactNode {
  const t = useStrings();
  return (
    <Diagram
      description={t('diagram.wudu')}
      height={DIAGRAM_HEIGHT}
      legend={[t('diagram.face'), t('diagram.arms'), t('diagram.head'), t('diagram.feet')]}
    >
      <Body faceAndArmsColor={art.water} hairColor={art.water} feetColor={art.water} />
      <Path d="M50 38H134M50 88H104M167 20H250M178 162H250" stroke={art.gold} />
      <Marker x={50} y={38} index={0} />
      <Marker x={50} y={88} index={1} />
      <Marker x={250} y={20} index={2} />
      <Marker x={250} y={162} index={3} />
    </Diagram>
  );
}

export function TayammumDiagram(): ReactNode {
  const t = useStrings();
  return (
    <Diagram
      description={t('diagram.tayammum')}
      height={DIAGRAM_HEIGHT}
      legend={[t('diagram.face'), t('diagram.arms')]}
    >
      <Body faceAndArmsColor={art.gold} hairColor={art.kiswahShade} feetColor={art.marbleShade} />
      <Path d="M50 38H134M196 88H250" stroke={art.gold} />
      <Marker x={50} y={38} index={0} />
      <Marker x={250} y={88} index={1} />
    </Diagram>
  );
}
