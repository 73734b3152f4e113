interface Province {
  region: string;
  timeZone: string;
}

/** Province names by time zone and GeoNames `admin1` code. */
const PROVINCES_BY_TIME_ZONE: Record<string, Record<string, string>> = {
  'Asia/Jakarta': {
    '01': 'Aceh',
    '03': 'Bengkulu',
    '04': 'DKI Jakarta',
    '05': 'Jambi',
    '07': 'Jawa Tengah',
    '08': 'Jawa Timur',
    '10': 'DI Yogyakarta',
    '15': 'Lampung',
    '24': 'Sumatera Barat',
    '26': 'Sumatera Utara',
    '30': 'Jawa Barat',
    '32': 'Sumatera Selatan',
    '33': 'Banten',
    '35': 'Bangka Belitung',
    '37': 'Riau',
    '40': 'Kepulauan Riau',
  },
  'Asia/Pontianak': { '11': 'Kalimantan Barat', '13': 'Kalimantan Tengah' },
  'Asia/Makassar': {
    '02': 'Bali',
    '12': 'Kalimantan Selatan',
    '14': 'Kalimantan Timur',
    '17': 'Nusa Tenggara Barat',
    '18': 'Nusa Tenggara Timur',
    '21': 'Sulawesi Tengah',
    '22': 'Sulawesi Tenggara',
    '31': 'Sulawesi Utara',
    '34': 'Gorontalo',
    '38': 'Sulawesi Selatan',
    '41': 'Sulawesi Barat',
    '42': 'Kalimantan Utara',
  },
  'Asia/Jayapura': {
    '28': 'Maluku',
    '29': 'Maluku Utara',
    '36': 'Papua',
    '39': 'Papua Barat',
    PD: 'Papua Barat Daya',
    PE: 'Papua Pegunungan',
    PS: 'Papua Selatan',
    PT: 'Papua Tengah',
  },
};

/**
 * BPS codes (GeoNames `admin2`) of the 56 regencies and cities whose Kemenag timetable has sunrise
 * and sunset at 2° below the horizon instead of 1°.
 */
const HIGHLAND_REGENCY_CODES = [
  1106, 1113, 1117, 1205, 1206, 1209, 1210, 1211, 1215, 1216, 1217, 1303, 1310, 1374, 1375, 1501,
  1572, 1673, 1702, 1708, 1801, 3204, 3205, 3208, 3217, 3271, 3272, 3273, 3277, 3307, 3323, 3373,
  3579, 5304, 5308, 5312, 5313, 7102, 7173, 7318, 7326, 7603, 9112, 9402, 9410, 9411, 9416, 9417,
  9418, 9430, 9431, 9432, 9433, 9434, 9435, 9436,
];

/** GeoNames has a wrong regency, or none, for these highland towns. */
const MISCODED_HIGHLAND_TOWNS = ['Pagar Alam', 'Tuktuk Sonak', 'Balauring'];

export function getProvince(provinceCode: string): Province {
  for (const [timeZone, provinces] of Object.entries(PROVINCES_BY_TIME_ZONE)) {
    const region = provinces[provinceCode];
    if (region) return { region, timeZone };
  }
  throw new Error(`Unknown Indonesian province code "${provinceCode}"`);
}

export function isHighlandTown(townName: string, regencyCode: string): boolean {
  return (
    HIGHLAND_REGENCY_CODES.includes(Number(regencyCode)) ||
    MISCODED_HIGHLAND_TOWNS.includes(townName)
  );
}
