import type { AyahReference } from '@marhala/core/quran';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export function getReaderPath({ surah, ayah }: AyahReference): string {
  return `/quran/${surah}?ayah=${ayah}`;
}

export function openReader(reference: AyahReference): void {
  Keyboard.dismiss();
  router.navigate(getReaderPath(reference));
}
