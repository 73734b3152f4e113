import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { haptics } from '@/platform/haptics';
import { useCommon } from '@/platform/i18n';
import { Row } from '../basics/flow';
import { Icon } from '../basics/icon';
import { Text } from '../basics/text';
import { IconButton } from '../controls/button';
import type { ChoiceProps } from '../controls/choice';
import { GroupedList, ListRow } from '../surfaces/grouped-list';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { confirmDiscard } from './dialog';
import { Overlay } from './overlay';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays above the scrolling content, as a search field should. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Keeps its full height whatever it holds. */
  tall?: boolean;
  /** Asks before closing. */
  unsaved?: boolean;
  children: ReactNode;
}

/** It is open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  header,
  footer,
  tall,
  unsaved,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const t = useCommon();
  const { bottom } = useSafeAreaInsets();
  const close = async (): Promise<void> => {
    if (!unsaved || (await confirmDiscard())) onClose();
  };
  return (
    <Overlay
      label={title}
      place="bottom"
      onClose={close}
      style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}
    >
      <Row style={styles.titleRow}>
        <Text role="heading" aria-level={2} variant="title" grow>
          {title}
        </Text>
        <IconButton icon="close" label={t('action.close')} onPress={close} />
      </Row>
      {header && <View style={styles.header}>{header}</View>}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );
}

export function ChoiceList<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <GroupedList>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={selected}
              title={option.label}
              detail={option.detail}
              icon={option.icon}
              highlighted={selected}
              trailing={
                <Icon
                  name={selected ? 'check-circle' : 'circle-outline'}
                  color={selected ? 'accent' : 'outline'}
                />
              }
              onPress={() => {
                haptics.select();
                onChange(option.value);
              }}
            />
          );
        })}
      </GroupedList>
    </View>
  );
}

/** A sheet that closes as soon as one option is chosen. */
export function ChoiceSheet<Value>({
  onChange,
  onClose,
  ...choice
}: ChoiceProps<Value> & Pick<SheetProps, 'onClose'>): ReactNode {
  return (
    <Sheet title={choice.label} onClose={onClose}>
      <ChoiceList
        {...choice}
        onChange={(value) => {
          onClose();
          onChange(value);
        }}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ color }) => ({
  sheet: {
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: color.line,
    backgroundColor: color.page,
  },
  tall: { flex: 1 },
  titleRow: {
    paddingStart: space.lg,
    paddingEnd: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  header: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.lg, borderTopWidth: 1, borderTopColor: color.line },
}));
