import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, makeStyles, radius, space } from '@/ui';

/** An Avatar with a gold ring, which separates it from a Hero of a similar colour. */
export function HeroAvatar({ name, size }: { name: string; size: number }): ReactNode {
  return (
    <View style={useStyles().ring}>
      <Avatar name={name} size={size} />
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  ring: { padding: space.xxs, borderRadius: radius.pill, borderWidth: 2, borderColor: color.trim },
}));
