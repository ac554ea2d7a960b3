/**
 * What else people look for a listed town under, by province: its everyday name, and the regency that it is
 * the seat of or the nearest listed town to. Model-supplied.
 */
// prettier-ignore
export const otherNames: Record<string, Record<string, string[]>> = {
  'Aceh': {
    Tapaktuan: ['Aceh Selatan'], Kutacane: ['Aceh Tenggara'], 'Idi Rayeuk': ['Aceh Timur'],
    Takengon: ['Aceh Tengah'], Meulaboh: ['Aceh Barat'], Jantho: ['Aceh Besar'], Sigli: ['Pidie'],
    Lhokseumawe: ['Aceh Utara', 'Lhoksukon'], Sinabang: ['Simeulue'], Singkil: ['Aceh Singkil'],
    Blangpidie: ['Aceh Barat Daya', 'Abdya'], Blangkejeren: ['Gayo Lues'], Calang: ['Aceh Jaya'],
    'Suka Makmue': ['Nagan Raya'], Karangbaru: ['Aceh Tamiang'], 'Simpang Tiga Redelong': ['Bener Meriah'],
    Meureudu: ['Pidie Jaya'],
  },
  'Sumatera Utara': {
    Pandan: ['Tapanuli Tengah'], Tarutung: ['Tapanuli Utara'], Sipirok: ['Tapanuli Selatan'],
    Gunungsitoli: ['Nias'], Stabat: ['Langkat'], Kabanjahe: ['Karo'], 'Lubuk Pakam': ['Deli Serdang'],
    'Pematang Raya': ['Simalungun'], Kisaran: ['Asahan'], Rantauprapat: ['Labuhanbatu'],
    Sidikalang: ['Dairi'], Balige: ['Toba'], Panyabungan: ['Mandailing Natal', 'Madina'],
    'Teluk Dalam': ['Nias Selatan'], Salak: ['Pakpak Bharat'], 'Dolok Sanggul': ['Humbang Hasundutan'],
    Pangururan: ['Samosir'], 'Sei Rampah': ['Serdang Bedagai'], Limapuluh: ['Batu Bara'],
    'Gunung Tua': ['Padang Lawas Utara'], Sibuhuan: ['Padang Lawas'], 'Kota Pinang': ['Labuhanbatu Selatan'],
    'Aek Kanopan': ['Labuhanbatu Utara'], Lotu: ['Nias Utara'], Onolimbu: ['Nias Barat'],
    Padangsidempuan: ['Padangsidimpuan'],
  },
  'Sumatera Barat': {
    Painan: ['Pesisir Selatan'], Muaro: ['Sijunjung'], Batusangkar: ['Tanah Datar'],
    'Parit Malintang': ['Padang Pariaman'], 'Lubuk Basung': ['Agam'], Sarilamak: ['Lima Puluh Kota'],
    'Lubuk Sikaping': ['Pasaman'], Tuapejat: ['Kepulauan Mentawai'], 'Pulau Punjung': ['Dharmasraya'],
    'Padang Aro': ['Solok Selatan'], 'Simpang Empat': ['Pasaman Barat'], Arosuka: ['Kabupaten Solok'],
  },
  'Riau': {
    Bangkinang: ['Kampar'], Rengat: ['Indragiri Hulu'], Tembilahan: ['Indragiri Hilir'],
    'Pangkalan Kerinci': ['Pelalawan'], 'Pasir Pengaraian': ['Rokan Hulu'], Bagansiapiapi: ['Rokan Hilir'],
    'Teluk Kuantan': ['Kuantan Singingi'], 'Selat Panjang': ['Kepulauan Meranti'],
  },
  'Jambi': {
    Siulak: ['Kerinci'], Bangko: ['Merangin'], 'Muara Bulian': ['Batanghari'], Sengeti: ['Muaro Jambi'],
    'Kuala Tungkal': ['Tanjung Jabung Barat'], 'Muara Sabak': ['Tanjung Jabung Timur'],
  },
  'Sumatera Selatan': {
    Baturaja: ['Ogan Komering Ulu', 'OKU'], 'Kayu Agung': ['Ogan Komering Ilir', 'OKI'],
    'Muara Beliti': ['Musi Rawas'], Sekayu: ['Musi Banyuasin'], 'Pangkalan Balai': ['Banyuasin'],
    Martapura: ['Ogan Komering Ulu Timur', 'OKU Timur'],
    Muaradua: ['Ogan Komering Ulu Selatan', 'OKU Selatan'], Indralaya: ['Ogan Ilir'],
    'Tebing Tinggi': ['Empat Lawang'], 'Talang Ubi': ['Penukal Abab Lematang Ilir', 'PALI'],
    Muararupit: ['Musi Rawas Utara'],
  },
  'Bengkulu': {
    Manna: ['Bengkulu Selatan'], Curup: ['Rejang Lebong'], Argamakmur: ['Bengkulu Utara'], Bintuhan: ['Kaur'],
    Tais: ['Seluma'], Tubei: ['Lebong'], 'Karang Tinggi': ['Bengkulu Tengah'],
  },
  'Lampung': {
    Kalianda: ['Lampung Selatan'], 'Gunung Sugih': ['Lampung Tengah'], Kotabumi: ['Lampung Utara'],
    Liwa: ['Lampung Barat'], Menggala: ['Tulang Bawang'], 'Kota Agung': ['Tanggamus'],
    Sukadana: ['Lampung Timur'], 'Blambangan Umpu': ['Way Kanan'], 'Gedong Tataan': ['Pesawaran'],
    'Wiralaga Mulya': ['Mesuji'], Panaragan: ['Tulang Bawang Barat'], Krui: ['Pesisir Barat'],
    'Bandar Lampung': ['Tanjung Karang'],
  },
  'Kepulauan Bangka Belitung': {
    Sungailiat: ['Bangka'], 'Tanjung Pandan': ['Belitung'], Toboali: ['Bangka Selatan'],
    Koba: ['Bangka Tengah'], Muntok: ['Bangka Barat'], Manggar: ['Belitung Timur'],
  },
  'Kepulauan Riau': {
    'Bandar Seri Bentan': ['Bintan'], Ranai: ['Natuna'], Tarempa: ['Kepulauan Anambas'],
  },
  'DKI Jakarta': {
    'Pulau Pramuka': ['Kepulauan Seribu'],
    Jakarta: ['Jakarta Pusat', 'Jakarta Utara', 'Jakarta Barat', 'Jakarta Selatan', 'Jakarta Timur'],
  },
  'Jawa Barat': {
    Ngamprah: ['Bandung Barat'], Parigi: ['Pangandaran'], Soreang: ['Kabupaten Bandung'],
    Cibinong: ['Kabupaten Bogor'], Pelabuhanratu: ['Kabupaten Sukabumi', 'Palabuhanratu'],
    Cikarang: ['Kabupaten Bekasi'], Sumber: ['Kabupaten Cirebon'], Singaparna: ['Kabupaten Tasikmalaya'],
    Cileungsir: ['Cileungsi'],
  },
  'Jawa Tengah': {
    Surakarta: ['Solo'], Purwokerto: ['Banyumas'], Purwodadi: ['Grobogan'], Ungaran: ['Kabupaten Semarang'],
    Mungkid: ['Kabupaten Magelang'], Slawi: ['Kabupaten Tegal'], Kajen: ['Kabupaten Pekalongan'],
  },
  'DI Yogyakarta': {
    Yogyakarta: ['Jogja', 'Jogjakarta'], Wates: ['Kulon Progo'], Wonosari: ['Gunungkidul'],
  },
  'Jawa Timur': {
    Kepanjen: ['Kabupaten Malang'], Kraksaan: ['Kabupaten Probolinggo'], Bangil: ['Kabupaten Pasuruan'],
    Caruban: ['Kabupaten Madiun'], Mojosari: ['Kabupaten Mojokerto'],
  },
  'Banten': {
    Rangkasbitung: ['Lebak'], 'Tangerang Selatan': ['Tangsel'], Tigaraksa: ['Kabupaten Tangerang'],
    Ciruas: ['Kabupaten Serang'],
  },
  'Bali': {
    Negara: ['Jembrana'], Mangupura: ['Badung'], Semarapura: ['Klungkung'], Amlapura: ['Karangasem'],
    Singaraja: ['Buleleng'],
  },
  'Nusa Tenggara Barat': {
    Gerung: ['Lombok Barat'], Praya: ['Lombok Tengah'], Selong: ['Lombok Timur'], Taliwang: ['Sumbawa Barat'],
    Tanjung: ['Lombok Utara'],
  },
  'Nusa Tenggara Timur': {
    Soe: ['Timor Tengah Selatan'], Kefamenanu: ['Timor Tengah Utara'], Atambua: ['Belu'], Kalabahi: ['Alor'],
    Larantuka: ['Flores Timur'], Maumere: ['Sikka'], Bajawa: ['Ngada'], Ruteng: ['Manggarai'],
    Waingapu: ['Sumba Timur'], Waikabubak: ['Sumba Barat'], Lewoleba: ['Lembata'], Baa: ['Rote Ndao'],
    'Labuan Bajo': ['Manggarai Barat'], Mbay: ['Nagekeo'], Waibakul: ['Sumba Tengah'],
    Tambolaka: ['Sumba Barat Daya'], Borong: ['Manggarai Timur'], Seba: ['Sabu Raijua'], Betun: ['Malaka'],
    Oelamasi: ['Kabupaten Kupang'],
  },
  'Kalimantan Barat': {
    Putussibau: ['Kapuas Hulu'], Ngabang: ['Landak'], 'Nanga Pinoh': ['Melawi'], Sukadana: ['Kayong Utara'],
    'Sungai Raya': ['Kubu Raya'],
  },
  'Kalimantan Tengah': {
    'Pangkalan Bun': ['Kotawaringin Barat'], Sampit: ['Kotawaringin Timur'], Buntok: ['Barito Selatan'],
    'Muara Teweh': ['Barito Utara'], Kasongan: ['Katingan'], 'Kuala Pembuang': ['Seruyan'],
    'Nanga Bulik': ['Lamandau'], 'Kuala Kurun': ['Gunung Mas'], 'Puruk Cahu': ['Murung Raya'],
    'Tamiang Layang': ['Barito Timur'],
  },
  'Kalimantan Selatan': {
    Pelaihari: ['Tanah Laut'], Martapura: ['Banjar'], Marabahan: ['Barito Kuala'], Rantau: ['Tapin'],
    Kandangan: ['Hulu Sungai Selatan'], Barabai: ['Hulu Sungai Tengah'], Amuntai: ['Hulu Sungai Utara'],
    Tanjung: ['Tabalong'], Batulicin: ['Tanah Bumbu'], Paringin: ['Balangan'],
  },
  'Kalimantan Timur': {
    'Tana Paser': ['Tanah Grogot'], Tenggarong: ['Kutai Kartanegara', 'Kukar'], 'Tanjung Redeb': ['Berau'],
    Sendawar: ['Kutai Barat'], Sangatta: ['Kutai Timur'], Penajam: ['Penajam Paser Utara'],
    'Ujoh Bilang': ['Mahakam Ulu'],
  },
  'Kalimantan Utara': {
    'Tanjung Selor': ['Bulungan'], 'Tideng Pale': ['Tana Tidung'],
  },
  'Sulawesi Utara': {
    Lolak: ['Bolaang Mongondow'], Tondano: ['Minahasa'], Tahuna: ['Kepulauan Sangihe'],
    Melonguane: ['Kepulauan Talaud'], Amurang: ['Minahasa Selatan'], Airmadidi: ['Minahasa Utara'],
    Ratahan: ['Minahasa Tenggara'], Boroko: ['Bolaang Mongondow Utara'],
    'Ondong Siau': ['Kepulauan Siau Tagulandang Biaro', 'Sitaro'], Tutuyan: ['Bolaang Mongondow Timur'],
    Kotamobagu: ['Bolaang Mongondow Selatan'],
  },
  'Sulawesi Tengah': {
    Bungku: ['Morowali'], Salakan: ['Banggai Kepulauan'], Parigi: ['Parigi Moutong'],
    Ampana: ['Tojo Una Una'], Banggai: ['Banggai Laut'], Kolonodale: ['Morowali Utara'],
    Luwuk: ['Kabupaten Banggai'],
  },
  'Sulawesi Selatan': {
    Makassar: ['Ujung Pandang'], Benteng: ['Kepulauan Selayar'], Sungguminasa: ['Gowa'], Watampone: ['Bone'],
    Pangkajene: ['Pangkajene dan Kepulauan', 'Pangkep'], Sengkang: ['Wajo'],
    Sidenreng: ['Sidenreng Rappang', 'Sidrap'], Belopa: ['Luwu'], Makale: ['Tana Toraja'],
    Masamba: ['Luwu Utara'], Malili: ['Luwu Timur'], Rantepao: ['Toraja Utara'],
  },
  'Sulawesi Tenggara': {
    Unaaha: ['Konawe'], Raha: ['Muna'], 'Pasar Wajo': ['Buton'], Andoolo: ['Konawe Selatan'],
    Rumbia: ['Bombana'], Wanci: ['Wakatobi'], Lasusua: ['Kolaka Utara'], Asera: ['Konawe Utara'],
    Buranga: ['Buton Utara'], Kolaka: ['Kolaka Timur'], Langara: ['Konawe Kepulauan'], Laworo: ['Muna Barat'],
    Labungkari: ['Buton Tengah'], Batauga: ['Buton Selatan'],
  },
  'Gorontalo': {
    Tilamuta: ['Boalemo'], Suwawa: ['Bone Bolango'], Marisa: ['Pohuwato'], Kwandang: ['Gorontalo Utara'],
    Limboto: ['Kabupaten Gorontalo'],
  },
  'Sulawesi Barat': {
    Polewali: ['Polewali Mandar', 'Polman'], Tobadak: ['Mamuju Tengah'],
  },
  'Maluku': {
    Masohi: ['Maluku Tengah'], Langgur: ['Maluku Tenggara'], Saumlaki: ['Kepulauan Tanimbar'],
    Namlea: ['Buru'], Bula: ['Seram Bagian Timur'], Piru: ['Seram Bagian Barat'], Dobo: ['Kepulauan Aru'],
    Tiakur: ['Maluku Barat Daya'], Namrole: ['Buru Selatan'],
  },
  'Maluku Utara': {
    Jailolo: ['Halmahera Barat'], Weda: ['Halmahera Tengah'], Tobelo: ['Halmahera Utara'],
    Labuha: ['Halmahera Selatan'], Sanana: ['Kepulauan Sula'], Maba: ['Halmahera Timur'],
    Daruba: ['Pulau Morotai'], Bobong: ['Pulau Taliabu'], Sofifi: ['Tidore Kepulauan'],
  },
  'Papua': {
    Serui: ['Kepulauan Yapen'], Biak: ['Biak Numfor'], Waris: ['Keerom'], Botawa: ['Waropen'],
    Sorendiweri: ['Supiori'], Burmeso: ['Mamberamo Raya'], 'Tanah Merah': ['Boven Digoel'], Kepi: ['Mappi'],
    Agats: ['Asmat'], Mulia: ['Puncak Jaya'], Enarotali: ['Paniai'], Timika: ['Mimika'], Ilaga: ['Puncak'],
    Kigamani: ['Dogiyai'], Sugapa: ['Intan Jaya'], Tigi: ['Deiyai'], Wamena: ['Jayawijaya'],
    Oksibil: ['Pegunungan Bintang'], Sumohai: ['Yahukimo'], Karubaga: ['Tolikara'],
    Kobakma: ['Mamberamo Tengah'], Elelim: ['Yalimo'], Tiom: ['Lanny Jaya'], Kenyam: ['Nduga'],
    Sentani: ['Kabupaten Jayapura'],
  },
  'Papua Barat': {
    Bintuni: ['Teluk Bintuni'], Rasiei: ['Teluk Wondama'], Ransiki: ['Manokwari Selatan'],
    Anggi: ['Pegunungan Arfak'], Teminabuan: ['Sorong Selatan'], Waisai: ['Raja Ampat'], Fef: ['Tambrauw'],
    Kumurkek: ['Maybrat'], Aimas: ['Kabupaten Sorong'],
  },
};
