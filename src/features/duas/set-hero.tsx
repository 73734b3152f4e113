import type { ReactNode } from 'react';
import { Column, Hero, Icon, Ring, Row, Text } from '@/ui';
import { CATEGORIES, type SetId } from './categories';
import { useDuaCounts } from './counts-store';
import { useSetDuas } from './favourites-store';
import { countCompleteDuas } from './progress';
import { useStrings } from './strings';

interface SetHeroProps {
  setId: SetId;
  eyebrow: string;
  onPress?(): void;
}

/** Shows how many duas of a set have been recited. */
export function SetHero({ setId, eyebrow, onPress }: SetHeroProps): ReactNode {
  const t = useStrings();
  const duas = useSetDuas(setId);
  const counts = useDuaCounts(setId);
  const completedCount = countCompleteDuas(duas, counts);
  const setIcon = setId === 'favourites' ? 'heart' : CATEGORIES[setId].icon;
  return (
    <Hero onPress={onPress}>
      <Row>
        <Column gap="xs" grow>
          <Text variant="eyebrow" color="heroGold">
            {eyebrow}
          </Text>
          <Text variant="headline" color="onHero">
            {t(`set.${setId}`)}
          </Text>
          <Text color="onHeroSoft">
            {t('progress', { completed: completedCount, total: duas.length })}
          </Text>
        </Column>
        <Ring progress={completedCount / duas.length} size={84} color="trim" track="heroGlass">
          <Icon
            name={completedCount === duas.length ? 'check' : setIcon}
            size={38}
            color="heroGold"
          />
        </Ring>
      </Row>
    </Hero>
  );
}
