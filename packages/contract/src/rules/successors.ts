import { groupNameKey, romanLevels } from './groupNames';

/** The first number: the 7 of `7A`, and the VII of `VII-A` or `VIIA`. */
const LEVEL = /\d+|\b[ivx]+(?=[a-h]?\b)/i;

/** The stages that count their classes anew, lowest first, in their usual spellings. */
const STAGES = [
  /\b(ula|awwa?liyah|awaliyah|ibtida'?(iyah)?|mi|sd)\b/i,
  /\b(wusth?[ao]|tsanawi(yah)?|mts|smp)\b/i,
  /\b(ulya|aliyah|ma|sma|smk)\b/i,
];

/** In the national numbering, a school ends with one of these and never with the levels between. */
const LAST_LEVELS = [6, 9, 12];
const MIDDLE_LEVELS = [7, 8, 10, 11];

function levelOf(name: string): number {
  const [written = ''] = LEVEL.exec(name) ?? [];
  const level = Number(written) || romanLevels.indexOf(written.toUpperCase()) + 1;
  return level < romanLevels.length ? level : 0;
}

const stageOf = (name: string): number => STAGES.findIndex((stage) => stage.test(name));

const withLevel = (name: string, level: number): string =>
  name.replace(LEVEL, (written) =>
    Number(written)
      ? String(level).padStart(written.startsWith('0') ? 2 : 1, '0')
      : (romanLevels[level - 1] ?? written),
  );

/** `VIII-A` for `VII-A`. Blank for a name without a level. */
export const oneLevelUp = (name: string): string => (levelOf(name) ? withLevel(name, levelOf(name) + 1) : '');

/** Whether two classes are of one level and stage, as VII-A and VII-B are. */
export const areParallel = (one: string, other: string): boolean =>
  levelOf(one) > 0 && levelOf(one) === levelOf(other) && stageOf(one) === stageOf(other);

/** `1 Wustha B` for `3 Ula B`, given any class of `1 Wustha`. */
function inLevelOf(name: string, model: string): string {
  const [own, wanted] = [STAGES[stageOf(name)], STAGES[stageOf(model)]?.exec(model)?.[0]];
  const renumbered = withLevel(name, levelOf(model));
  return own && wanted ? renumbered.replace(own, wanted) : renumbered;
}

export interface Successor {
  outcome: 'promoted' | 'graduated';
  to: string;
}

/** Where a class goes, judging by the names of all the classes of its kind. Undefined if they leave it open. */
export function suggestSuccessor(name: string, names: readonly string[]): Successor | undefined {
  const [level, stage] = [levelOf(name), stageOf(name)];
  if (!level) return undefined;
  const existing = (wanted: string) => names.find((other) => groupNameKey(other) === groupNameKey(wanted));
  const promotedTo = (to: string) => ({ outcome: 'promoted', to: existing(to) ?? to }) as const;
  if (MIDDLE_LEVELS.includes(level)) return promotedTo(oneLevelUp(name));

  const [next] = names
    .filter((other) =>
      stageOf(other) === stage ? levelOf(other) > level : stage >= 0 && stageOf(other) > stage,
    )
    .filter(levelOf)
    .sort((a, b) => stageOf(a) - stageOf(b) || levelOf(a) - levelOf(b));
  if (!next) return { outcome: 'graduated', to: '' };
  if (stageOf(next) === stage && levelOf(next) > level + 1) return undefined;

  // Between two schools, only matching names say that the classes go on.
  const isLast = stageOf(next) !== stage || LAST_LEVELS.includes(level);
  const goesOn = names.some((other) => areParallel(other, name) && existing(inLevelOf(other, next)));
  return !isLast || goesOn ? promotedTo(inLevelOf(name, next)) : undefined;
}
