// Rewrites ../data from the source packages: `npm run data -w packages/islamic`.
import { mkdirSync, writeFileSync } from 'node:fs';
import { buildProvinces } from './cities';
import { buildHijriTable } from './hijri';
import { buildPageOpenings, buildSurahs } from './quran';

function save(name: string, value: unknown): void {
  const file = new URL(`../data/${name}.json`, import.meta.url);
  mkdirSync(new URL('.', file), { recursive: true });
  writeFileSync(file, `${JSON.stringify(value)}\n`);
}

const surahs = buildSurahs();
surahs.forEach(({ text }, index) => save(`quran/${index + 1}`, text));
save(
  'surah-headings',
  surahs.map(({ heading }) => heading),
);
save('page-openings', buildPageOpenings());
save('provinces', buildProvinces());
save('hijri', buildHijriTable());
