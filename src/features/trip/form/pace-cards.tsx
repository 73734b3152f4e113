import { getSampleDay } from '@marhala/core/planner';
import { PACES, VISITS_PER_DAY, type Pace } from '@marhala/core/trip';
import { getPlaceName } from '@marhala/core/trip-summary';
import { useMemo, type ReactNode } from 'react';
import { haptics } from '@/platform/haptics';
import { useLanguage } from '@/platform/i18n';
import {
  Column,
  Icon,
  IconWell,
  makeStyles,
  radius,
  Row,
  Section,
  space,
  Text,
  Touchable,
} from '@/ui';
import { PACE_ICONS } from '../icons';
import { useStrings } from '../strings';
import type { TripFieldProps } from './field-props';

interface PaceCardProps {
  pace: Pace;
  isSelected: boolean;
  onPress(): void;
}

function PaceCard({ pace, isSelected, onPress }: PaceCardProps): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const styles = useStyles();
  const sampleVisits = useMemo(() => getSampleDay(pace), [pace]);
  return (
    <Touchable
      role="radio"
      label={null}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Row>
        <IconWell icon={PACE_ICONS[pace]} tone={isSelected ? 'accent' : 'muted'} size={44} />
        <Column gap={0} grow>
          <Text variant="heading">{t(`pace.${pace}`)}</Text>
          <Text variant="detail" color="muted">
            {t('form.visitsPerDay', { count: VISITS_PER_DAY[pace] })}
          </Text>
        </Column>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={26}
          color={isSelected ? 'accent' : 'outline'}
        />
      </Row>
      <Column gap="xs" style={[styles.sample, isSelected && styles.selectedSample]}>
        <Text variant="caption" color="muted">
          {t('form.sampleDay')}
        </Text>
        {sampleVisits.map(({ placeId, time }) => (
          <Row key={placeId} align="baseline">
            <Text variant="label" color="accent" tabular>
              {time}
            </Text>
            <Text variant="detail" grow>
              {getPlaceName(placeId, language)}
            </Text>
          </Row>
        ))}
      </Column>
    </Touchable>
  );
}

export function PaceCards({ details, onChange }: TripFieldProps): ReactNode {
  const t = useStrings();
  return (
    <Section title={t('form.pace')}>
      <Column role="radiogroup" aria-label={t('form.pace')}>
        {PACES.map((pace) => (
          <PaceCard
            key={pace}
            pace={pace}
            isSelected={pace === details.pace}
            onPress={() => {
              haptics.select();
              onChange({ pace });
            }}
          />
        ))}
      </Column>
    </Section>
  );
}

const useStyles = makeStyles(({ color, tint }) => ({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  selectedCard: { borderColor: color.accent },
  sample: { padding: space.md, borderRadius: radius.md, backgroundColor: color.page },
  selectedSample: { backgroundColor: tint.accent },
}));
