import { useId, type ComponentType, type ReactNode } from 'react';
import { Circle, ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';
import { art, starPath } from '@/ui';
import { useStrings } from '../strings';
import { Diagram, Marker } from './diagram';

const MEDALLION_RADIUS = 34;

function Head(): ReactNode {
  return (
    <>
      <Path d="M-26 36Q-24 22 -6 20H6Q24 22 26 36Z" fill={art.domeShade} />
      <Path d="M-6 10H6V21Q0 28 -6 21Z" fill={art.stone} />
      <Ellipse cy={-1} rx={16} ry={4.5} fill={art.skin} />
      <Ellipse cy={-2} rx={13.5} ry={18} fill={art.skin} />
      <Path d="M-14 -4Q-17 -23 0 -23T14 -4Q11 -14 0 -14T-14 -4Z" fill={art.kiswahShade} />
    </>
  );
}

interface BodyPartProps {
  /** Outline colour of the area to wash or wipe. */
  color: string;
}

function Highlight({ path, color }: BodyPartProps & { path: string }): ReactNode {
  return <Path d={path} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />;
}

function Face({ color }: BodyPartProps): ReactNode {
  return (
    <>
      <Head />
      <Highlight color={color} path="M-13.5 -3Q-11 -14 0 -14T13.5 -3Q13 15 0 17 -13 15 -13.5 -3Z" />
    </>
  );
}

function Scalp({ color }: BodyPartProps): ReactNode {
  return (
    <>
      <Head />
      <Highlight color={color} path="M-15 -5Q-18 -24 0 -24T15 -5Q11 -14 0 -14T-15 -5Z" />
    </>
  );
}

function Forearm({ color }: BodyPartProps): ReactNode {
  const outline =
    'M-7 22Q-7 8 -4 -6Q-7 -10 -7 -16V-25Q-5.5 -28 -4 -25V-28Q-2 -31 -0.5 -28V-29Q1.5 -32 3 -29V-27Q5 -29 6 -26V-16L10 -21Q13 -21 12 -18Q9 -10 4 -6Q8 10 7 22Q6 28 0 28T-7 22Z';
  return (
    <G transform="rotate(25)">
      <Path d="M-40 6 0 14V28L-40 22Z" fill={art.skin} />
      <Path d="M-40 3 -16 8 -19 28 -42 24Z" fill={art.domeShade} />
      <Path d={outline} fill={art.skin} />
      <Highlight color={color} path={outline} />
      <Path d="M-3.5 -25V-17M0 -27V-17M3 -26V-17" stroke={art.goldDeep} strokeWidth={0.6} />
    </G>
  );
}

function Foot({ color }: BodyPartProps): ReactNode {
  const outline =
    'M-17 -11H-3Q-3 -1 6 4L21 10Q27 12 25 17H6Q-3 14 -9 17H-16Q-22 16 -20 8Q-16 0 -17 -11Z';
  return (
    <>
      <Path d="M-19 -30H-1L-3 -10H-17Z" fill={art.skin} />
      <Path d="M-23 -36H3L2 -19H-22Z" fill={art.domeShade} />
      <Path d={outline} fill={art.skin} />
      <Highlight color={color} path={outline} />
      <Path d="M-13 1Q-10 5 -7 1" fill="none" stroke={art.goldDeep} strokeWidth={0.8} />
    </>
  );
}

const WATER = {
  color: art.waterDeep,
  particlesPath: 'M23 -13Q30 -3 23 -2 16 -3 23 -13ZM28 -1Q32 5 28 6 24 5 28 -1Z',
};
const DUST = {
  color: art.goldDeep,
  particlesPath: starPath(22, -8, 2) + starPath(27, -1, 1.6) + starPath(22, 5, 1.4),
};

interface MedallionProps extends BodyPartProps {
  particlesPath: string;
  index: number;
  x: number;
  BodyPart: ComponentType<BodyPartProps>;
}

function Medallion({ index, x, color, particlesPath, BodyPart }: MedallionProps): ReactNode {
  const clipId = useId();
  return (
    <G transform={`translate(${x} 38)`}>
      <Defs>
        <ClipPath id={clipId}>
          <Circle r={MEDALLION_RADIUS} />
        </ClipPath>
      </Defs>
      <Circle r={MEDALLION_RADIUS} fill={art.marble} />
      <G clipPath={`url(#${clipId})`}>
        <BodyPart color={color} />
        <Path d={particlesPath} fill={color} />
      </G>
      <Circle r={MEDALLION_RADIUS} fill="none" stroke={art.gold} strokeWidth={1.5} />
      <Marker x={0} y={MEDALLION_RADIUS + 6} index={index} />
    </G>
  );
}

export function WuduDiagram(): ReactNode {
  const t = useStrings();
  return (
    <Diagram
      description={t('diagram.wudu')}
      height={92}
      legend={[t('diagram.face'), t('diagram.arms'), t('diagram.head'), t('diagram.feet')]}
    >
      <Medallion index={0} x={36} {...WATER} BodyPart={Face} />
      <Medallion index={1} x={112} {...WATER} BodyPart={Forearm} />
      <Medallion index={2} x={188} {...WATER} BodyPart={Scalp} />
      <Medallion index={3} x={264} {...WATER} BodyPart={Foot} />
    </Diagram>
  );
}

export function TayammumDiagram(): ReactNode {
  const t = useStrings();
  return (
    <Diagram
      description={t('diagram.tayammum')}
      height={92}
      legend={[t('diagram.face'), t('diagram.arms')]}
    >
      <Medallion index={0} x={100} {...DUST} BodyPart={Face} />
      <Medallion index={1} x={200} {...DUST} BodyPart={Forearm} />
    </Diagram>
  );
}
