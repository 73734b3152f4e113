import { parseReference, type Surah } from '@marhala/core/quran';
import { useState, type ReactNode } from 'react';
import { Button, Field, IconButton, Sheet } from '@/ui';
import { useStrings } from '../strings';

interface GoToAyahProps {
  surah: Surah;
  onSelect(ayah: number): void;
}

function GoToAyahSheet({
  surah,
  onSelect,
  onClose,
}: GoToAyahProps & { onClose(): void }): ReactNode {
  const t = useStrings();
  const [ayahText, setAyahText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reference = parseReference(String(surah.number), ayahText.trim());
  const total = surah.ayahCount;

  const submitAyah = (): void => {
    setIsSubmitted(true);
    if (!reference) return;
    onSelect(reference.ayah);
    onClose();
  };

  return (
    <Sheet
      title={t('goTo.title')}
      onClose={onClose}
      footer={<Button label={t('goTo.submit')} onPress={submitAyah} />}
    >
      <Field
        autoFocus
        inputMode="numeric"
        label={t('goTo.field')}
        help={t('goTo.help', { total })}
        error={isSubmitted && !reference ? t('goTo.invalid', { total }) : undefined}
        value={ayahText}
        onChangeText={setAyahText}
        onSubmitEditing={submitAyah}
      />
    </Sheet>
  );
}

export function GoToAyahButton(props: GoToAyahProps): ReactNode {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="format-list-numbered"
        label={t('goTo.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <GoToAyahSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
