import { useState, type ReactNode } from 'react';
import { ReadingSizeControl, usePreferences } from '@/features/preferences';
import { Card, ChoiceSheet, FieldFrame, GroupedList, ListRow, Segments } from '@/ui';
import { useStrings } from './strings';

const THEME_CHOICES = ['system', 'light', 'dark'] as const;

function LanguageRow(): ReactNode {
  const t = useStrings();
  const language = usePreferences((state) => state.language);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Language names are not translated, so each user can find theirs from any other language.
  const options = [
    { value: 'system', label: t('language.system') },
    { value: 'en', label: 'English' },
    { value: 'ms', label: 'Bahasa Melayu' },
    { value: 'id', label: 'Bahasa Indonesia' },
  ] as const;
  return (
    <>
      <ListRow
        icon="translate"
        tone="info"
        title={t('language.title')}
        detail={options.find((option) => option.value === language)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          label={t('language.title')}
          options={options}
          value={language}
          onChange={(value) => usePreferences.setState({ language: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function DisplaySettings(): ReactNode {
  const t = useStrings();
  const theme = usePreferences((state) => state.theme);
  return (
    <>
      <GroupedList>
        <LanguageRow />
      </GroupedList>
      <Card>
        <FieldFrame label={t('theme.title')}>
          <Segments
            label={t('theme.title')}
            options={THEME_CHOICES.map((value) => ({ value, label: t(`theme.${value}`) }))}
            value={theme}
            onChange={(value) => usePreferences.setState({ theme: value })}
          />
        </FieldFrame>
        <FieldFrame label={t('readingSize')}>
          <ReadingSizeControl />
        </FieldFrame>
      </Card>
    </>
  );
}
