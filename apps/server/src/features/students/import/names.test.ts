import { expect, test } from 'vitest';
import { compareNames } from './names';

const cases = {
  same: [
    'AHMAD  FAUZAN = Achmad Fauzan',
    'Muhammad Rizki = Mohammad Rizqy',
    'Muh. Rizky = Mochamad Riski',
    'Mhd Ma’ruf = Muhammad Makruf',
    "Ma'ruf = Maruf",
    'Soekarno = Sukarno',
    'Siti Khodijah, binti Umar = St. Chadidjah',
    'Abdurrahman = Abd. Rohman',
    'Abdulloh = Abdullah',
    'Nur Aini = Nuraini',
    'Aisyah Sholihah = Aisha Soleha',
    'Fatimah Az-Zahra = Fathimah Azzahro',
    'Fadhil Ramadhan = Fadil Romadlon',
    'Muhammad Ahmad = Mohamed Akhmad',
    'Fauzan, Ahmad = Ahmad Fauzan',
    'عَبْد الله = عبد الله',
  ],
  likely: [
    'M. Rizki = Muhammad Rizki',
    'M.Rizki P = Moh. Rizky Pratama',
    'A. Fauzan = Ahmad Fauzan',
    'Fauzan = Ahmad Fauzan',
    'Ahmad Fauzan = Ahmad Fauzan Hakim',
    'Aisyah Azizah = Aisyah Nur Azizah',
    'Ahmad Fuazan = Ahmad Fauzan',
    'Budi Santso = Budi Santoso',
  ],
  possible: [
    'Muhammad = Muhammad Rizki',
    'Siti Nur = Siti Nur Aisyah',
    'Ahmad F. = Ahmad Fikri',
    'Siregar = Ali Siregar',
    'Nur Azizah = Aisyah Nur Azizah',
    'Naila Putri = Nabila Putri',
    'Doni Saputra = Dani Saputra',
  ],
  different: [
    'Santri Satu = Anak Lain',
    'Santri 1 = Santri 12',
    'Muhammad Rizki = Muhammad Fikri',
    'Ahmad Fauzan = Ahmad Fauzi',
    'Ahmad Fauzan = Muhammad Fauzan',
    'M. Fauzan = Ahmad Fauzan',
    'Hasan Alatas = Husain Alatas',
    'Nur Aziz = Nur Azizah',
    'Rizki Amalia = Rizka Amalia',
    'Eka Putra = Eka Putri',
    'Abdul Rahman = Abdurrahim',
    'Ali Siregar = Umar Siregar',
    'Zaid = Said',
    'Fatimah binti Umar = Fatimah binti Ali',
    'A. F. = Ahmad Fauzan',
    ' = Ahmad Fauzan',
  ],
};

test.each(Object.entries(cases))('names that are %s, in either order', (likeness, pairs) => {
  for (const pair of pairs) {
    const [first, second] = pair.split(' = ');
    expect
      .soft([compareNames(first, second), compareNames(second, first)], pair)
      .toEqual([likeness, likeness]);
  }
});
