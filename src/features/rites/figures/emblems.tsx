import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { art, Figure, starPath, type FigureProps } from '@/ui';

export function IhramEmblem(props: FigureProps): ReactNode {
  return (
    <Figure {...props}>
      <Ellipse cx={32} cy={59} rx={27} ry={3} fill={art.kiswah} opacity={0.3} />
      <Circle cx={20} cy={10} r={5.5} fill={art.skin} />
      <Path d="M15 52H19V59H14ZM21 52H25L26 59H21ZM18 14H22V19H18Z" fill={art.skin} />
      <Path d="M12 35H28L29 54H11Z" fill={art.marbleShade} />
      <Path d="M9 26Q9 17.5 20 17.5T31 26L32 38Q20 44 8 38Z" fill={art.marble} />
      <Path d="M27 19Q22 30 9 31M30 23Q24 35 9 36" fill="none" stroke={art.marbleShade} />
      <Path d="M37 30H51L55 59H33Z" fill={art.marbleShade} />
      <Path d="M44 8Q51 8 51 17 56 26 55 36 44 45 33 36 32 26 37 17 37 8 44 8Z" fill={art.marble} />
      <Ellipse cx={44} cy={16.5} rx={3.8} ry={4.8} fill={art.skin} />
    </Figure>
  );
}

export function SaiEmblem(props: FigureProps): ReactNode {
  return (
    <Figure {...props}>
      <Path
        d="M1 50 6 33 10 31 14 22 20 31 27 50ZM37 50 43 35 50 26 54 34 58 36 63 50Z"
        fill={art.marbleShade}
      />
      <Path d="M14 22 20 31 27 50H17L13 36ZM50 26 54 34 58 36 63 50H53L49 38Z" fill={art.stone} />
      <Rect x={1} y={49} width={62} height={6} rx={3} fill={art.marble} />
      <Rect x={24} y={49} width={10} height={6} fill={art.signalGreen} />
      <Path
        d="M16 16Q33 3 48 19M41 18 48 19 48 12"
        fill="none"
        stroke={art.gold}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Figure>
  );
}

export function TahallulEmblem(props: FigureProps): ReactNode {
  return (
    <Figure {...props}>
      <Path d="M17 4Q31 17 37 35L32 39Q20 22 17 4Z" fill={art.marbleShade} />
      <Path d="M47 4Q33 17 27 35L32 39Q44 22 47 4Z" fill={art.marble} />
      <G fill="none" stroke={art.gold} strokeWidth={3.6} strokeLinecap="round">
        <Path d="M30 36 25 45M34 36 39 45" />
        <Circle cx={21} cy={51.5} r={7} />
        <Circle cx={43} cy={51.5} r={7} />
      </G>
      <Circle cx={32} cy={31} r={1.8} fill={art.goldDeep} />
      <Path d={starPath(9, 25, 3.5) + starPath(55, 25, 3.5)} fill={art.goldLight} />
    </Figure>
  );
}

export function FarewellEmblem(props: FigureProps): ReactNode {
  const archPath = 'M8 60V28Q8 12 32 3 56 12 56 28V60Z';
  return (
    <Figure {...props}>
      <Path d={archPath} fill={art.goldLight} />
      <Path d="M8 46H56V60H8Z" fill={art.marble} />
      <Path d="M34 11.5A5 5 0 1 0 37 18.5 4 4 0 0 1 34 11.5Z" fill={art.goldDeep} />
      <Path d="M19 29 32 27V54L19 50Z" fill={art.kiswahShade} />
      <Path d="M45 29 32 27V54L45 50Z" fill={art.kiswah} />
      <Path
        d="M19 33 32 32 45 33V35.6L32 35 19 35.6ZM36 41 40 40.5V48.5L36 49.5Z"
        fill={art.gold}
      />
      <Path d={archPath} fill="none" stroke={art.gold} strokeWidth={3} strokeLinejoin="round" />
    </Figure>
  );
}

export function WuduEmblem(props: FigureProps): ReactNode {
  return (
    <Figure {...props}>
      <Path d="M44 18Q61 15 58 29 57 35 51 39" fill="none" stroke={art.goldLight} strokeWidth={3} />
      <Path
        d="M29 45Q19 42 18 30 17 25 11 24L12 20Q22 20 23 29 24 35 30 36Z"
        fill={art.goldLight}
      />
      <Path
        d="M34 14H46Q42 24 47 29 55 35 53 44 51 51 44 54L48 59H32L36 54Q29 51 27 44 25 35 33 29 38 24 34 14Z"
        fill={art.gold}
      />
      <Path d="M34 13Q35 8 40 4 45 8 46 13Z" fill={art.goldLight} />
      <Path d={starPath(40, 41, 6)} fill={art.goldLight} />
      <Path d="M9 28Q15 37 9 38 3 37 9 28ZM9 42Q17 54 9 55 1 54 9 42Z" fill={art.water} />
    </Figure>
  );
}

export function GhuslEmblem(props: FigureProps): ReactNode {
  return (
    <Figure {...props}>
      <Path
        d="M32 12V9Q32 4 38 4H55"
        fill="none"
        stroke={art.goldLight}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
      <Path d="M17 23Q18 10 32 10T47 23Z" fill={art.gold} />
      <Rect x={14} y={22} width={36} height={4} rx={2} fill={art.goldLight} />
      <Path
        d="M20 31 13 52M26 31 23 52M32 31V52M38 31 41 52M44 31 51 52"
        stroke={art.water}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeDasharray={[3.5, 5]}
      />
      <Ellipse cx={32} cy={59} rx={25} ry={3} fill={art.water} />
    </Figure>
  );
}

function Hand(): ReactNode {
  return (
    <G
      fill={art.skin}
      stroke={art.skin}
      strokeWidth={3.4}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M10 25 8.5 14M14 23 13.3 9M18 23V7M22 23 22.7 9.5M23 31 29 23" />
      <Path d="M10 23H22V33L20 37V40H13V37L10 32Z" />
    </G>
  );
}

export function TayammumEmblem(props: FigureProps): ReactNode {
  return (
    <Figure {...props}>
      <Hand />
      <G transform="translate(64 0) scale(-1 1)">
        <Hand />
      </G>
      <Path d="M22 59Q44 36 63 59Z" fill={art.gold} />
      <Path d="M1 59Q20 36 46 59Z" fill={art.goldLight} />
    </Figure>
  );
}

export function PrayerMatEmblem(props: FigureProps): ReactNode {
  return (
    <Figure {...props}>
      <Path
        d="M15 5H50M15 59H50"
        stroke={art.goldLight}
        strokeWidth={5}
        strokeDasharray={[1.4, 2.2]}
      />
      <Rect x={13} y={7} width={38} height={50} rx={2} fill={art.marble} />
      <Path
        d="M19 51V27Q19 18 32 12 45 18 45 27V51Z"
        fill={art.domeShade}
        stroke={art.gold}
        strokeWidth={2}
      />
      <Path d={starPath(32, 35, 7)} fill={art.goldLight} />
    </Figure>
  );
}
