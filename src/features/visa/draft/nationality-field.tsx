import { getCountryName, searchCountries } from '@marhala/core/countries';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '@/platform/i18n';
import { ChoiceList, PickerField, SearchField, Sheet, Text } from '@/ui';
import { useStrings } from '../strings';

const MAX_VISIBLE_COUNTRIES = 20;

interface NationalityFieldProps {
  value: string;
  error: string | undefined;
  onChange(countryCode: string): void;
}

function CountrySheet({
  value,
  onChange,
  onClose,
}: Omit<NationalityFieldProps, 'error'> & { onClose(): void }): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const countryCodes = searchCountries(query, language);
  const options = countryCodes
    .slice(0, MAX_VISIBLE_COUNTRIES)
    .map((code) => ({ value: code, label: getCountryName(code, language) }));
  return (
    <Sheet
      tall
      title={t('field.nationality')}
      header={<SearchField label={t('country.search')} value={query} onChangeText={setQuery} />}
      onClose={onClose}
    >
      {options.length === 0 ? (
        <Text color="muted">{t('country.noMatch')}</Text>
      ) : (
        <ChoiceList
          label={t('field.nationality')}
          options={options}
          value={value}
          onChange={(code) => {
            onClose();
            onChange(code);
          }}
        />
      )}
      {countryCodes.length > options.length && <Text color="muted">{t('country.more')}</Text>}
    </Sheet>
  );
}

export function NationalityField({ value, error, onChange }: NationalityFieldProps): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PickerField
        icon="earth"
        label={t('field.nationality')}
        text={value && getCountryName(value, language)}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CountrySheet value={value} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
