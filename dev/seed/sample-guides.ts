import type { Mutawwif } from '@marhala/core/guides';
import { TEST_ACCOUNTS } from '../accounts';

export interface SampleGuide extends Pick<
  Mutawwif,
  'id' | 'name' | 'bio' | 'languages' | 'dailyRateCents'
> {
  awaitingReview?: true;
  /** The stars of each review. */
  reviewStars: number[];
  /** Inclusive ranges of free days, as offsets from today. */
  freeOffsets: [number, number][];
}

/** Fictional people. */
export const SAMPLE_GUIDES: SampleGuide[] = [
  {
    id: TEST_ACCOUNTS.guide.uid,
    name: TEST_ACCOUNTS.guide.name,
    bio: 'I grew up in Kelantan and have lived in Makkah for eleven years. I guide families and first-time pilgrims at an unhurried pace, and explain each rite before we begin it.',
    languages: ['ms', 'en', 'ar'],
    dailyRateCents: 35_000,
    reviewStars: [5, 5, 5, 4, 5, 5, 5, 5],
    freeOffsets: [
      [1, 120],
      [150, 240],
    ],
  },
  {
    id: 'sample-guide-fauzi',
    name: 'Ahmad Fauzi',
    bio: 'Asal Jombang, sembilan tahun bermukim di Madinah. Saya biasa mendampingi jemaah lansia, termasuk tawaf dan sai dengan kursi roda.',
    languages: ['id', 'jv', 'ar'],
    dailyRateCents: 28_000,
    reviewStars: [5, 5, 4, 5, 5, 5, 4, 5, 5, 5, 5, 5],
    freeOffsets: [[0, 200]],
  },
  {
    id: 'sample-guide-maryam',
    name: 'Maryam Abdullah',
    bio: 'Pembimbing wanita dari Johor. Saya membimbing rombongan wanita, menjawab soalan fiqh wanita, dan mengiringi ziarah ke Raudhah.',
    languages: ['ms', 'id', 'en'],
    dailyRateCents: 38_000,
    reviewStars: [5, 5, 5, 5, 5],
    freeOffsets: [[3, 90]],
  },
  {
    id: 'sample-guide-asep',
    name: 'Asep Saepudin',
    bio: 'Mahasiswa asal Garut. Saya memandu umrah dan ziarah untuk rombongan kecil dengan biaya terjangkau.',
    languages: ['id', 'su'],
    dailyRateCents: 18_000,
    reviewStars: [4, 5, 4],
    freeOffsets: [
      [7, 21],
      [40, 100],
    ],
  },
  {
    id: 'sample-guide-khalid',
    name: 'Khalid Al-Harbi',
    bio: 'Born in Makkah, with twenty years of guiding. My walks cover the history of the Haram, Jabal an-Nur and Mina.',
    languages: ['ar', 'en'],
    dailyRateCents: 75_000,
    reviewStars: [5, 4, 5, 5, 4, 5, 5],
    freeOffsets: [[14, 180]],
  },
  {
    id: 'sample-guide-zulkifli',
    name: 'Wan Muhammad Zulkifli bin Wan Abdul Rahman',
    bio: 'Bekas guru agama dari Terengganu. Berpengalaman mengurus rombongan besar, dengan tazkirah ringkas selepas Subuh.',
    languages: ['ms', 'ar', 'en', 'th'],
    dailyRateCents: 45_000,
    reviewStars: [5, 4, 4, 5, 5, 4],
    freeOffsets: [
      [2, 30],
      [45, 150],
    ],
  },
  {
    id: 'sample-guide-nurhayati',
    name: 'Nurhayati',
    bio: 'Perawat dan pembimbing asal Makassar. Saya mendampingi ibu-ibu dan jemaah yang perlu sering beristirahat.',
    languages: ['id', 'ms'],
    dailyRateCents: 30_000,
    reviewStars: [],
    freeOffsets: [[0, 140]],
  },
  {
    id: 'sample-guide-imran',
    name: 'Imran Siddiqui',
    bio: 'I guide families from South Asia and Britain, and can meet you at the station or the airport.',
    languages: ['ur', 'en', 'ar'],
    dailyRateCents: 25_000,
    reviewStars: [4, 3, 4, 4],
    freeOffsets: [[1, 75]],
  },
  {
    id: 'sample-guide-yusuf',
    name: 'Yusuf Ma',
    bio: 'I studied in Kuala Lumpur and Madinah. I often guide new Muslims, and start from the very beginning.',
    languages: ['zh', 'ms', 'en'],
    dailyRateCents: 52_000,
    reviewStars: [5, 4],
    freeOffsets: [[30, 130]],
  },
  {
    id: 'sample-guide-farook',
    name: 'Mohamed Farook',
    bio: 'From Penang. I lead Umrah late at night, when it is cooler for children and older pilgrims.',
    languages: ['ta', 'ms', 'en'],
    dailyRateCents: 32_000,
    reviewStars: [5, 4, 4, 5, 4],
    freeOffsets: [],
  },
  {
    id: 'sample-guide-ismail',
    name: 'Ismail Waehama',
    bio: 'Berasal dari Patani dan kini belajar di Makkah. Saya membimbing jemaah dari selatan Thailand dan utara Semenanjung.',
    languages: ['th', 'ms'],
    dailyRateCents: 20_000,
    reviewStars: [],
    freeOffsets: [[5, 60]],
  },
  {
    id: 'sample-guide-ridwan',
    name: 'Ridwan Nasution',
    bio: 'Asal Medan, lima tahun mendampingi rombongan umrah di Makkah dan Madinah.',
    languages: ['id', 'ar'],
    dailyRateCents: 26_000,
    awaitingReview: true,
    reviewStars: [],
    freeOffsets: [[10, 70]],
  },
];

export const SAMPLE_REVIEW_AUTHORS = [
  'Rosnah',
  'Budi',
  'Azman',
  'Dewi',
  'Halimah',
  'Slamet',
  'Farah',
];

export const SAMPLE_REVIEW_COMMENTS = [
  'Very patient with my mother, who is 78. We rested whenever she needed to.',
  'Penjelasannya jelas dan selalu tepat waktu. Kami jadi tenang selama umrah.',
  'Doa dibaca perlahan supaya kami dapat mengikutnya. Terima kasih.',
  '',
  'Knew which gates were quiet, and kept our whole family together.',
];
