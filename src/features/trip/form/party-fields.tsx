import { MAX_TRAVELLERS, PARTIES } from '@marhala/core/trip';
import type { ReactNode } from 'react';
import { Card, FieldFrame, GroupedList, Section, Segments, Stepper, SwitchRow } from '@/ui';
import { useStrings } from '../strings';
import type { TripFieldProps } from './field-props';

export function PartyFields({ details, onChange }: TripFieldProps): ReactNode {
  const t = useStrings();
  return (
    <Section title={t('form.who')}>
      <Card>
        <Stepper
          label={t('form.travellers')}
          value={details.travellers}
          min={1}
          max={MAX_TRAVELLERS}
          onChange={(travellers) => onChange({ travellers })}
        />
        <FieldFrame label={t('form.party')} help={t('form.partyHelp')}>
          <Segments
            label={t('form.party')}
            options={PARTIES.map((party) => ({ value: party, label: t(`party.${party}`) }))}
            value={details.party}
            onChange={(party) => onChange({ party })}
          />
        </FieldFrame>
      </Card>
      <GroupedList>
        <SwitchRow
          icon="wheelchair-accessibility"
          title={t('form.limitedWalking')}
          detail={t('form.limitedWalkingHelp')}
          value={details.limitedWalking ?? false}
          onChange={(limitedWalking) => onChange({ limitedWalking })}
        />
      </GroupedList>
    </Section>
  );
}
