import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { haptics } from '@/platform/haptics';
import { Column } from '../basics/flow';
import { Icon, IconWell, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { useIsLargeText } from '../theme/large-text';
import type { Tone } from '../theme/palettes';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Card, Divider } from './card';

export function GroupedList({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <Card style={useStyles().group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'disabled'
> {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  value?: string;
  /** In place of the chevron. */
  trailing?: ReactNode;
  highlighted?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  value,
  trailing,
  highlighted,
  onPress,
  ...pressable
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const look = [
    styles.row,
    highlighted && styles.highlighted,
    pressable.disabled && styles.disabled,
  ];
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconWell icon={icon} tone={tone} />)}
      <Column gap={0} grow>
        <Text variant="bodyStrong" color={highlighted ? 'accent' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text variant="label" color="soft" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable label={null} onPress={onPress} style={look} {...pressable}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'tone' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so the knob is only a picture of its state. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => {
        haptics.light();
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.knob} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ color, tint }) => ({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  highlighted: { backgroundColor: tint.accent },
  disabled: { opacity: 0.55 },
  value: { maxWidth: '50%', textAlign: 'right' },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: color.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: color.accent },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: color.onHero },
}));
