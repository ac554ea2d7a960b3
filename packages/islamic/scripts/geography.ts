/** What GeoNames lacks or has wrong about Indonesia's towns. */

interface ProvinceFacts {
  /** GeoNames' code. */
  code: string;
  name: string;
  timeZone: string;
  /**
   * Towns in the 56 regencies and cities for which Kemenag lowers the horizon, inferred from the longer
   * day in its 2024 schedules.
   */
  highland?: string[];
  /** The six of those whose Fajr and Isha it computes a degree lower too. */
  mountain?: string[];
  /** Regency seats that GeoNames neither marks as seats nor counts as large. */
  alsoList?: string[];
  /** Regency seats that GeoNames' extract leaves out: model-supplied, and checked against Kemenag's times. */
  missing?: [name: string, latitude: number, longitude: number][];
}

const [WIB, WITA, WIT] = ['Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura'];

// prettier-ignore
export const provinceFacts: ProvinceFacts[] = [
  { code: '01', name: 'Aceh', timeZone: WIB,
    highland: ['Takengon', 'Simpang Tiga Redelong', 'Blangkejeren'],
    alsoList: ['Sabang', 'Bireuen'],
    missing: [['Jantho', 5.3, 95.63], ['Meureudu', 5.24, 96.26], ['Tapaktuan', 3.26, 97.18], ['Kutacane', 3.49, 97.81],
      ['Subulussalam', 2.64, 98.0]] },
  { code: '26', name: 'Sumatera Utara', timeZone: WIB,
    highland: ['Sidikalang', 'Dolok Sanggul', 'Kabanjahe', 'Salak', 'Pangururan', 'Pematang Raya', 'Tarutung', 'Balige'],
    alsoList: ['Stabat'] },
  { code: '24', name: 'Sumatera Barat', timeZone: WIB,
    highland: ['Arosuka', 'Padang Aro', 'Bukittinggi', 'Padang Panjang'],
    missing: [['Padang Panjang', -0.47, 100.4], ['Sawahlunto', -0.68, 100.78]] },
  { code: '37', name: 'Riau', timeZone: WIB, alsoList: ['Rengat'] },
  { code: '40', name: 'Kepulauan Riau', timeZone: WIB, missing: [['Tanjung Balai Karimun', 1.0, 103.42]] },
  { code: '05', name: 'Jambi', timeZone: WIB, highland: ['Siulak', 'Sungai Penuh'], alsoList: ['Muara Bulian'] },
  { code: '03', name: 'Bengkulu', timeZone: WIB, highland: ['Kepahiang', 'Curup'] },
  { code: '32', name: 'Sumatera Selatan', timeZone: WIB, highland: ['Pagar Alam'], alsoList: ['Muararupit'] },
  { code: '35', name: 'Kepulauan Bangka Belitung', timeZone: WIB, missing: [['Toboali', -3.01, 106.46]] },
  { code: '15', name: 'Lampung', timeZone: WIB, highland: ['Liwa'] },
  { code: '33', name: 'Banten', timeZone: WIB, missing: [['Cilegon', -6.02, 106.05]] },
  { code: '04', name: 'DKI Jakarta', timeZone: WIB },
  { code: '30', name: 'Jawa Barat', timeZone: WIB,
    highland: ['Bandung', 'Soreang', 'Banjaran', 'Cileunyi', 'Margahayukencana', 'Paseh', 'Ngamprah', 'Lembang',
      'Padalarang', 'Cimahi', 'Garut', 'Kuningan', 'Bogor', 'Sukabumi'],
    missing: [['Banjar', -7.37, 108.54]] },
  { code: '07', name: 'Jawa Tengah', timeZone: WIB, highland: ['Temanggung', 'Wonosobo', 'Salatiga'] },
  { code: '10', name: 'DI Yogyakarta', timeZone: WIB },
  { code: '08', name: 'Jawa Timur', timeZone: WIB, highland: ['Batu'], alsoList: ['Ngawi', 'Kraksaan'] },
  { code: '11', name: 'Kalimantan Barat', timeZone: WIB },
  { code: '13', name: 'Kalimantan Tengah', timeZone: WIB,
    alsoList: ['Pangkalan Bun', 'Kuala Kapuas'],
    missing: [['Kasongan', -1.9, 113.39], ['Kuala Kurun', -1.1, 113.87], ['Sukamara', -2.71, 111.17]] },
  { code: '12', name: 'Kalimantan Selatan', timeZone: WITA, missing: [['Banjarbaru', -3.44, 114.83]] },
  { code: '14', name: 'Kalimantan Timur', timeZone: WITA,
    missing: [['Tenggarong', -0.42, 116.99], ['Tanjung Redeb', 2.15, 117.49]] },
  { code: '42', name: 'Kalimantan Utara', timeZone: WITA, missing: [['Nunukan', 4.14, 117.66]] },
  { code: '02', name: 'Bali', timeZone: WITA, alsoList: ['Negara'] },
  { code: '17', name: 'Nusa Tenggara Barat', timeZone: WITA, alsoList: ['Praya'] },
  { code: '18', name: 'Nusa Tenggara Timur', timeZone: WITA,
    highland: ['Lewoleba', 'Ruteng', 'Bajawa', 'Soe'],
    alsoList: ['Soe'] },
  { code: '31', name: 'Sulawesi Utara', timeZone: WITA,
    highland: ['Tondano', 'Tomohon'],
    alsoList: ['Tomohon'],
    missing: [['Kotamobagu', 0.73, 124.31], ['Tahuna', 3.61, 125.49], ['Melonguane', 4.0, 126.68], ['Amurang', 1.19, 124.58]] },
  { code: '34', name: 'Gorontalo', timeZone: WITA },
  { code: '21', name: 'Sulawesi Tengah', timeZone: WITA },
  { code: '41', name: 'Sulawesi Barat', timeZone: WITA, highland: ['Mamasa'], missing: [['Pasangkayu', -1.17, 119.36]] },
  { code: '38', name: 'Sulawesi Selatan', timeZone: WITA, highland: ['Makale', 'Rantepao'] },
  { code: '22', name: 'Sulawesi Tenggara', timeZone: WITA, missing: [['Baubau', -5.47, 122.6]] },
  { code: '28', name: 'Maluku', timeZone: WIT, alsoList: ['Tual', 'Dobo'], missing: [['Saumlaki', -7.98, 131.3]] },
  { code: '29', name: 'Maluku Utara', timeZone: WIT, alsoList: ['Tobelo'] },
  { code: '39', name: 'Papua Barat', timeZone: WIT, mountain: ['Anggi'], alsoList: ['Kaimana'] },
  { code: '36', name: 'Papua', timeZone: WIT,
    highland: ['Tigi', 'Kigamani', 'Wamena', 'Kobakma', 'Oksibil', 'Karubaga', 'Sumohai', 'Elelim'],
    mountain: ['Sugapa', 'Tiom', 'Enarotali', 'Ilaga', 'Mulia'],
    alsoList: ['Enarotali', 'Sarmi'],
    missing: [['Merauke', -8.49, 140.4], ['Timika', -4.55, 136.89]] },
];

/** GeoNames' name, and the one that Indonesians use. */
export const localNames: Record<string, string> = {
  'Jambi City': 'Jambi',
  'City of Balikpapan': 'Balikpapan',
  'South Tangerang': 'Tangerang Selatan',
  'Kota Ternate': 'Ternate',
  'Rantau Prapat': 'Rantauprapat',
  'Nangah Pinoh': 'Nanga Pinoh',
  'Kotabaru Hilir': 'Kotabaru',
  Bireun: 'Bireuen',
  Pangkalanbuun: 'Pangkalan Bun',
  Kualakapuas: 'Kuala Kapuas',
  Palangkaraya: 'Palangka Raya',
  Ullong: 'Anggi',
};

/** Towns that GeoNames files under another province, by the code of the right one. */
export const misfiledTowns: Record<string, string[]> = {
  '33': ['Serpong', 'Ciputat', 'Pamulang', 'Sepatan', 'Pasarkemis', 'Cikupa', 'Teluknaga', 'Kresek'],
  '08': ['Ngawi'],
  '29': ['Ternate'],
  '39': ['Fakfak'],
  '40': ['Batam'],
};
