import { useState, type ReactNode } from 'react';
import { Column, IconButton, READING_SIZES, readingScale, Segments, Sheet, Text } from '@/ui';
import { usePreferences } from './preferences-store';
import { useStrings } from './strings';

/** Selects `readingSize`, with a preview line. */
export function ReadingSizeControl(): ReactNode {
  const t = useStrings();
  const readingSize = usePreferences((state) => state.readingSize);
  return (
    <Column>
      <Segments
        label={t('readingSize')}
        options={READING_SIZES.map((value) => ({ value, label: t(`size.${value}`) }))}
        value={readingSize}
        onChange={(value) => usePreferences.setState({ readingSize: value })}
      />
      <Text color="soft" style={readingScale[readingSize].text}>
        {t('preview')}
      </Text>
    </Column>
  );
}

/** A header button that opens `ReadingSizeControl` in a sheet, above any `children`. */
export function ReadingSizeButton({ children }: { children?: ReactNode }): ReactNode {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="format-size" label={t('readingSize')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('readingSize')} onClose={() => setIsOpen(false)}>
          <ReadingSizeControl />
          {children}
        </Sheet>
      )}
    </>
  );
}
