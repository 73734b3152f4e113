import { getCountryName } from '@marhala/core/countries';
import {
  getAttachmentPath,
  type PassportDetails,
  type SubmittedVisa,
  type TravellerDetails,
} from '@marhala/core/visa';
import type { ReactNode } from 'react';
import { useLiveDoc } from '@/platform/backend';
import { useFormat, useLanguage } from '@/platform/i18n';
import { Fact } from '@/ui';
import { useStrings } from './strings';

const EMPTY_VALUE = '—';

export function TravellerFacts({ details }: { details: Partial<TravellerDetails> }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const language = useLanguage();
  const { fullName, passportNo, nationality, passportExpiry } = details;
  return (
    <>
      <Fact label={t('field.fullName')} value={fullName || EMPTY_VALUE} />
      <Fact label={t('field.passportNo')} value={passportNo || EMPTY_VALUE} />
      <Fact
        label={t('field.nationality')}
        value={nationality ? getCountryName(nationality, language) : EMPTY_VALUE}
      />
      <Fact
        label={t('field.passportExpiry')}
        value={passportExpiry ? format.date(passportExpiry) : EMPTY_VALUE}
      />
    </>
  );
}

/** Loads the passport fields without `saveFor`, so they never reach AsyncStorage. */
export function SubmittedTravellerFacts({
  application,
}: {
  application: SubmittedVisa;
}): ReactNode {
  const passport = useLiveDoc<PassportDetails>(getAttachmentPath(application.id, 'passport'));
  return <TravellerFacts details={{ ...passport.data, fullName: application.fullName }} />;
}
