/** Indonesian and English; or Indonesian, English for a `count` of one, and English for any other. */
export type Phrase =
  readonly [id: string, en: string] | readonly [id: string, enOne: string, enOther: string];

export interface Wording {
  [key: string]: Phrase | Wording;
}

export type KeysOf<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends readonly string[]
    ? `${Key}`
    : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & (string | number)];
