export const CREDIT_GROUPS = [
  {
    group: 'quran',
    credits: [
      { use: 'arabic', name: 'Tanzil Project, via QUL by Tarteel (CC BY 3.0)' },
      { use: 'english', name: 'Saheeh International' },
      { use: 'malay', name: 'Abdullah Muhammad Basmeih' },
      { use: 'indonesian', name: 'Kementerian Agama RI, King Fahd Complex' },
    ],
  },
  { group: 'duas', credits: [{ use: 'duas', name: "Hisn al-Muslim, Sa'id al-Qahtani" }] },
  {
    group: 'prayer',
    credits: [
      { use: 'timetables', name: 'Umm al-Qura, JAKIM, Kemenag, MUIS' },
      { use: 'astronomy', name: 'Adhan, Batoul Apps (MIT)' },
      { use: 'cities', name: 'GeoNames (CC BY 4.0)' },
      { use: 'timeZones', name: '© OpenStreetMap contributors (ODbL)' },
    ],
  },
  {
    group: 'design',
    credits: [
      { use: 'fonts', name: 'Amiri Quran, Outfit, Figtree (SIL OFL)' },
      { use: 'icons', name: 'Material Design Icons (Apache 2.0)' },
    ],
  },
] as const;
