import type { DuaText } from './types';

// Wording that several duas share in full.
type Phrase = Pick<DuaText, 'transliteration' | 'translation'>;

export const TAKBIR: Phrase = {
  transliteration: 'Allāhu akbar.',
  translation: { en: 'Allah is the Greatest.', ms: 'Allah Maha Besar.', id: 'Allah Mahabesar.' },
};

export const TAHLIL: Phrase = {
  transliteration:
    'Lā ilāha illallāhu waḥdahu lā šarīka lah, lahul-mulku wa lahul-ḥamdu wa huwa ‘alā kulli šai’in qadīr.',
  translation: {
    en: 'There is no god but Allah alone, without partner. The kingdom is His, the praise is His, and He has power over everything.',
    ms: 'Tiada tuhan melainkan Allah Yang Esa, tiada sekutu bagi-Nya. Milik-Nya kerajaan dan segala pujian, dan Dia berkuasa atas setiap sesuatu.',
    id: 'Tidak ada tuhan selain Allah semata, tanpa sekutu. Milik-Nya kerajaan dan segala pujian, dan Dia berkuasa atas segala sesuatu.',
  },
};

export const PERFECT_WORDS: Phrase = {
  transliteration: 'A‘ūḏu bikalimātillāhit-tāmmāti min šarri mā khalaq.',
  translation: {
    en: 'I take refuge in the perfect words of Allah from the harm of what He has created.',
    ms: 'Aku berlindung dengan kalimah-kalimah Allah yang sempurna daripada kejahatan makhluk ciptaan-Nya.',
    id: 'Aku berlindung dengan kalimat-kalimat Allah yang sempurna dari kejahatan makhluk ciptaan-Nya.',
  },
};

export const TASBIH_AND_REPENTANCE: Phrase = {
  transliteration:
    'Subḥānakallāhumma wa biḥamdik, ašhadu allā ilāha illā anta, astaghfiruka wa atūbu ilaik.',
  translation: {
    en: 'Glory and praise are Yours, O Allah. I testify that there is no god but You. I ask Your forgiveness and turn to You in repentance.',
    ms: 'Maha Suci Engkau, ya Allah, dan segala puji bagi-Mu. Aku bersaksi tiada tuhan melainkan Engkau. Aku memohon keampunan-Mu dan bertaubat kepada-Mu.',
    id: 'Mahasuci Engkau, ya Allah, dan segala puji bagi-Mu. Aku bersaksi tidak ada tuhan selain Engkau. Aku memohon ampunan-Mu dan bertobat kepada-Mu.',
  },
};
