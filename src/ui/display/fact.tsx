import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../basics/text';
import { space } from '../theme/tokens';

interface FactProps {
  label: string;
  value: string;
  /** For the total of a bill. */
  strong?: boolean;
}

/** One line of a summary or receipt. A long value drops beneath its label. */
export function Fact({ label, value, strong }: FactProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.line}>
      <Text
        variant={strong ? 'bodyStrong' : 'detail'}
        color={strong ? 'text' : 'muted'}
        style={styles.words}
      >
        {label}
      </Text>
      <Text selectable variant={strong ? 'heading' : 'label'} style={styles.words}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  words: { maxWidth: '100%' },
});
