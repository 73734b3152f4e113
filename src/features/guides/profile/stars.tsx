import { MAX_STARS } from '@marhala/core/guides';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from '@/platform/haptics';
import { Icon, Row, space, Touchable } from '@/ui';
import { useStrings } from '../strings';

const STAR_VALUES = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

function StarIcon({ filled, size }: { filled: boolean; size: number }): ReactNode {
  return (
    <Icon name={filled ? 'star' : 'star-outline'} size={size} color={filled ? 'trim' : 'outline'} />
  );
}

export function StarRating({ stars }: { stars: number }): ReactNode {
  const t = useStrings();
  return (
    <Row accessible role="img" aria-label={t('review.stars', { count: stars })} gap={0}>
      {STAR_VALUES.map((starValue) => (
        <StarIcon key={starValue} filled={starValue <= stars} size={20} />
      ))}
    </Row>
  );
}

interface StarInputProps {
  label: string;
  value: number;
  onChange(stars: number): void;
}

export function StarInput({ label, value, onChange }: StarInputProps): ReactNode {
  const t = useStrings();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs">
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          role="radio"
          label={t('review.stars', { count: starValue })}
          aria-checked={starValue === value}
          style={styles.starButton}
          onPress={() => {
            haptics.select();
            onChange(starValue);
          }}
        >
          <StarIcon filled={starValue <= value} size={44} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ starButton: { padding: space.xs } });
