import { LANGUAGES, type Language } from '@marhala/core/account';
import type { ReactNode } from 'react';
import { ChoiceList, Section, type Option } from '@/ui';
import { setTranslationChoice, useTranslationChoice, type TranslationChoice } from '../quran-store';
import { useStrings } from '../strings';

const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ms: 'Bahasa Melayu',
  id: 'Bahasa Indonesia',
};

export function TranslationPicker(): ReactNode {
  const t = useStrings();
  const options: Option<TranslationChoice>[] = [
    ...LANGUAGES.map((language) => ({
      value: language,
      label: LANGUAGE_NAMES[language],
      detail: t(`translator.${language}`),
    })),
    { value: 'none', label: t('arabicOnly') },
  ];
  return (
    <Section title={t('translation')}>
      <ChoiceList
        label={t('translation')}
        options={options}
        value={useTranslationChoice()}
        onChange={setTranslationChoice}
      />
    </Section>
  );
}
