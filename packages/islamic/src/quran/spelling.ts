/**
 * Folds the many ways to write a name, so that Al-Baqoroh, Yaa Siin, Adh-Dhuha, Quraysh and الإخلاص each
 * come out as their listed spelling does.
 */
const soundOf = (spelling: string): string =>
  spelling
    .normalize('NFKD')
    .toLowerCase()
    .replace(/ٱ/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    // Only plain Latin and Arabic letters stay: no accents, vowel marks, hamzah or tatweel.
    .replace(/[^a-z\u0627-\u063A\u0641-\u064A]/g, '')
    .replace(/ts|sy|sh/g, 's')
    .replace(/dz|zh/g, 'z')
    .replace(/([dtg])h/g, '$1')
    .replace(/ee|[ey]/g, 'i')
    .replace(/oo|ou|w/g, 'u')
    .replace(/o/g, 'a')
    .replace(/q/g, 'k')
    .replace(/(.)\1+/g, '$1')
    .replace(/ah$/, 'a');

const ARTICLE = /^(A[a-z]{1,2}-|ال)/;

/** A name is typed with its own article, with `Al` or with none, and in Indonesia with a k for its hamzah. */
export function soundsOf(name: string): string[] {
  const bare = name.replace(ARTICLE, '');
  return [name, bare, `al${bare}`].flatMap((form) => [form, form.replace(/'/g, 'k')].map(soundOf));
}

/** An o is an a in Indonesia (Toha) and a u elsewhere (Al-Doha). A raised alif is written out in most names. */
export const readingsOf = (typed: string): string[] =>
  [typed, typed.replace(/o/gi, 'u').replace(/\u0670/g, 'ا')].map(soundOf);
