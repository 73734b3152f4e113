import { defineStrings } from '@/platform/i18n';

export const [useStrings] = defineStrings('preferences', {
  en: {
    readingSize: 'Text size',
    preview: "The Qur'an, duas and guides are shown at this size.",
    size: { small: 'Small', medium: 'Medium', large: 'Large', largest: 'Largest' },
  },
  ms: {
    readingSize: 'Saiz teks',
    preview: 'Al-Quran, doa dan panduan dipaparkan pada saiz ini.',
    size: { small: 'Kecil', medium: 'Sedang', large: 'Besar', largest: 'Terbesar' },
  },
  id: {
    readingSize: 'Ukuran teks',
    preview: "Al-Qur'an, doa, dan panduan tampil dengan ukuran ini.",
    size: { small: 'Kecil', medium: 'Sedang', large: 'Besar', largest: 'Terbesar' },
  },
});
