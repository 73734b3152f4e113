import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Ellipse, Path, Svg } from 'react-native-svg';
import { art } from '../theme/palettes';

export interface FigureProps {
  size?: number;
}

/** A decorative square SVG with a 64 by 64 view box. */
export function Figure({ size = 56, children }: FigureProps & { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        {children}
      </Svg>
    </View>
  );
}

export const Kaaba = memo(function Kaaba(props: FigureProps): ReactNode {
  return (
    <Figure {...props}>
      <Ellipse cx={32} cy={50} rx={31} ry={11} fill={art.marble} />
      <Path d="M12 16 32 23V56L12 48Z" fill={art.kiswahShade} />
      <Path d="M52 16 32 23V56L52 48Z" fill={art.kiswah} />
      <Path d="M12 16 32 10 52 16 32 23Z" fill={art.marbleShade} />
      <Path d="M12 22 32 29 52 22V26.5L32 33.5 12 26.5Z" fill={art.gold} />
      <Path d="M37 37.5 43 35.4V47.5L37 49.8Z" fill={art.gold} />
    </Figure>
  );
});

export const GreenDome = memo(function GreenDome(props: FigureProps): ReactNode {
  return (
    <Figure {...props}>
      <Path d="M48 58V20L51.5 6 55 20V58Z" fill={art.marbleShade} />
      <Path d="M46 22H57V25H46ZM46 34H57V37H46Z" fill={art.gold} />
      <Path d="M9 42C7 28 19 22 26 15 33 22 45 28 43 42Z" fill={art.dome} />
      <Path d="M26 15C33 22 45 28 43 42H33C35 31 31 22 26 15Z" fill={art.domeShade} />
      <Path d="M25.2 8H26.8V16H25.2Z" fill={art.gold} />
      <Circle cx={26} cy={7} r={2.4} fill={art.gold} />
      <Path d="M7 42H45V46H7Z" fill={art.domeShade} />
      <Path d="M4 46H60V59H4Z" fill={art.marbleShade} />
      <Path
        d="M10 59V53a3 3 0 0 1 6 0V59ZM23 59V53a3 3 0 0 1 6 0V59ZM36 59V53a3 3 0 0 1 6 0V59ZM48.5 59V53a3 3 0 0 1 6 0V59Z"
        fill={art.stone}
      />
    </Figure>
  );
});
