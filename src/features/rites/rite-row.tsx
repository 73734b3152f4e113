import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '@/platform/i18n';
import { GradientPanel, ListRow, radius, space } from '@/ui';
import { RITES, type RiteId } from './catalogue';

interface RiteRowProps {
  riteId: RiteId;
  title: string;
  onPress(): void;
}

export function RiteRow({ riteId, title, onPress }: RiteRowProps): ReactNode {
  const language = useLanguage();
  const { summary, Emblem } = RITES[riteId];
  return (
    <ListRow
      title={title}
      detail={summary[language]}
      onPress={onPress}
      leading={
        <GradientPanel gradient="green" style={styles.thumbnail}>
          <Emblem size={46} />
        </GradientPanel>
      }
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { padding: space.sm, borderRadius: radius.md } });
