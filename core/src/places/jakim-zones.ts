export interface JakimZone {
  code: string;
  state: string;
  /** The districts and towns that JAKIM lists for the zone. */
  areas: string;
}

const STATE_BY_PREFIX: Record<string, string> = {
  JHR: 'Johor',
  KDH: 'Kedah',
  KTN: 'Kelantan',
  MLK: 'Melaka',
  NGS: 'Negeri Sembilan',
  PHG: 'Pahang',
  PLS: 'Perlis',
  PNG: 'Pulau Pinang',
  PRK: 'Perak',
  SBH: 'Sabah',
  SGR: 'Selangor',
  SWK: 'Sarawak',
  TRG: 'Terengganu',
  WLY: 'Wilayah Persekutuan',
};

const AREAS_BY_ZONE = {
  JHR01: 'Pulau Aur, Pulau Pemanggil',
  JHR02: 'Johor Bahru, Kota Tinggi, Mersing, Kulai',
  JHR03: 'Kluang, Pontian',
  JHR04: 'Batu Pahat, Muar, Segamat, Gemas Johor, Tangkak',
  KDH01: 'Kota Setar, Kubang Pasu, Pokok Sena',
  KDH02: 'Kuala Muda, Yan, Pendang',
  KDH03: 'Padang Terap, Sik',
  KDH04: 'Baling',
  KDH05: 'Bandar Baharu, Kulim',
  KDH06: 'Langkawi',
  KDH07: 'Puncak Gunung Jerai',
  KTN01:
    'Bachok, Kota Bharu, Machang, Pasir Mas, Pasir Puteh, Tanah Merah, Tumpat, Kuala Krai, Mukim Chiku',
  KTN02: 'Gua Musang, Jeli, Lojing',
  MLK01: 'Melaka',
  NGS01: 'Tampin, Jempol',
  NGS02: 'Jelebu, Kuala Pilah, Rembau',
  NGS03: 'Port Dickson, Seremban',
  PHG01: 'Pulau Tioman',
  PHG02: 'Kuantan, Pekan, Muadzam Shah',
  PHG03: 'Jerantut, Temerloh, Maran, Bera, Chenor, Jengka',
  PHG04: 'Bentong, Lipis, Raub',
  PHG05: 'Genting Sempah, Janda Baik, Bukit Tinggi',
  PHG06: 'Cameron Highlands, Genting Higlands, Bukit Fraser',
  PHG07: 'Rompin, Endau, Pontian',
  PLS01: 'Perlis',
  PNG01: 'Pulau Pinang',
  PRK01: 'Tapah, Slim River, Tanjung Malim',
  PRK02: 'Kuala Kangsar, Sungai Siput, Ipoh, Batu Gajah, Kampar',
  PRK03: 'Lenggong, Pengkalan Hulu, Grik',
  PRK04: 'Temengor, Belum',
  PRK05:
    'Kampung Gajah, Teluk Intan, Bagan Datuk, Seri Iskandar, Beruas, Parit, Lumut, Sitiawan, Pulau Pangkor',
  PRK06: 'Selama, Taiping, Bagan Serai, Parit Buntar',
  PRK07: 'Bukit Larut',
  SBH01: 'Tomanggong, Sukau, Bandar Sandakan, Samawang, Kota Kinabatangan, Bukit Garam',
  SBH02: 'Terusan, Beluran, Kuamut, Jambongan, Paitan, Telupid, Tongod, Pinangah',
  SBH03: 'Tambisan, Sahabat, Tungku, Semporna, Silabukan, Kunak, Lahad Datu',
  SBH04: 'Balung, Bandar Tawau, Pulau Sebatik, Merotai, Kalabakan',
  SBH05: 'Pulau Banggi, Pitas, Kota Marudu, Matunggong, Kudat',
  SBH06: 'Gunung Kinabalu',
  SBH07: 'Ranau, Kota Belud, Tuaran, Tamparuli, Kota Kinabalu, Putatan, Penampang, Papar',
  SBH08: 'Pensiangan, Nabawan, Sook, Sepulut, Tambunan, Keningau',
  SBH09: 'Tenom, Long Pa Sia, Membakut, Beaufort, Kuala Penyu, Weston, Menumbok, Sipitang',
  SGR01: 'Hulu Selangor',
  SGR02: 'Gombak',
  SGR03: 'Petaling, Shah Alam',
  SGR04: 'Hulu Langat',
  SGR05: 'Sepang',
  SGR06: 'Sabak Bernam',
  SGR07: 'Kuala Selangor',
  SGR08: 'Klang',
  SGR09: 'Kuala Langat',
  SWK01: "Bario, Ba'kelalan",
  SWK02: 'Merapok',
  SWK03: 'Lawas, Sundar, Trusan, Limbang, Nanga Medamit',
  SWK04: 'Sungai Asap, Long Murum, Long Busang, Belaga',
  SWK05:
    'Miri, Bekenu, Sibuti, Marudi, Mulu, Subis, Beluru, Tinjar, Telang Usan, Long Lama, Long Bedian, Niah, Suai',
  SWK06: 'Sebauh, Pandan, Bintulu, Tatau',
  SWK07: 'Bukit Mabong, Nanga Merit, Kapit, Song',
  SWK08: 'Balingian, Mukah, Oya, Dalat, Igan, Selangau, Kanowit, Sibu',
  SWK09: 'Matu, Daro, Julau, Bintangor, Pakan, Meradong, Sarikei, Tanjung Manis, Belawai, Rajang',
  SWK10:
    'Kabong, Roban, Saratok, Nanga Budu, Pusa, Debak, Spaoh, Betong, Lubok Antu, Engkilili, Sri Aman, Lingga, Pantu',
  SWK11:
    'Maludam, Sebuyau, Simunjan, Gedong, Tebedu, Balai Ringin, Serian, Sadong Jaya, Asajaya, Samarahan',
  SWK12: 'Siburan, Padawan, Bau, Kuching, Lundu, Sematan',
  TRG01: 'Kuala Terengganu, Marang, Kuala Nerus',
  TRG02: 'Besut, Setiu',
  TRG03: 'Hulu Terengganu',
  TRG04: 'Dungun, Kemaman',
  WLY01: 'Kuala Lumpur, Putrajaya',
  WLY02: 'Labuan',
};

/** Malaysia's prayer zones since 2027-01-01. */
export const JAKIM_ZONES: JakimZone[] = Object.entries(AREAS_BY_ZONE).map(([code, areas]) => ({
  code,
  state: STATE_BY_PREFIX[code.slice(0, 3)]!,
  areas,
}));
