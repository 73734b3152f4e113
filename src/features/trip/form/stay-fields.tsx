import { CITIES, MAX_NIGHTS } from '@marhala/core/trip';
import type { ReactNode } from 'react';
import { useCommon } from '@/platform/i18n';
import { Card, FieldError, FieldFrame, Section, Segments, Stepper } from '@/ui';
import { useStrings } from '../strings';
import type { TripFieldProps } from './field-props';

export function StayFields({ details, error, onChange }: TripFieldProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  return (
    <Section title={t('form.stays')}>
      <Card>
        {(['meccaNights', 'medinaNights'] as const).map((field) => (
          <Stepper
            key={field}
            label={t(`form.${field}`)}
            value={details[field]}
            min={0}
            max={MAX_NIGHTS}
            onChange={(nights) => onChange({ [field]: nights })}
          />
        ))}
        {error ? <FieldError message={error} /> : null}
        {details.medinaNights > 0 && (
          <FieldFrame label={t('form.firstCity')}>
            <Segments
              label={t('form.firstCity')}
              options={CITIES.map((city) => ({ value: city, label: common(`city.${city}`) }))}
              value={details.firstCity}
              onChange={(firstCity) => onChange({ firstCity })}
            />
          </FieldFrame>
        )}
      </Card>
    </Section>
  );
}
