import type { AyahReference } from '@marhala/core/quran';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, space, Text, Touchable, useIsLargeText } from '@/ui';
import { openReader } from '../navigation';

interface ReaderLinkProps {
  reference: AyahReference;
  leading: ReactNode;
  title: string;
  detail: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** A second button, rendered beside the link so that screen readers can reach both. */
  action?: ReactNode;
}

/** A list card that opens the reader at `reference`. */
export function ReaderLink({
  reference,
  leading,
  title,
  detail,
  trailing,
  action,
}: ReaderLinkProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <Touchable label={null} onPress={() => openReader(reference)} style={styles.link}>
        {leading}
        <Column gap={0} grow>
          <Text variant="heading">{title}</Text>
          <Text variant="detail" color="muted" numberOfLines={2}>
            {detail}
          </Text>
          {isLargeText && trailing}
        </Column>
        {!isLargeText && (trailing ?? (!action && <Icon name="chevron-right" color="muted" />))}
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingEnd: space.xs },
  link: {
    flex: 1,
    minHeight: 74,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
