import type Joi from 'joi';
import type { FaultCode } from './faults';
import { validators } from './validators';

/** A joi schema that knows its type. It is built on first use, so a phone pays only for the forms it opens. */
export interface Schema<T> {
  readonly joi: Joi.Schema;
  readonly valueType?: [T];
}

export type Infer<S> = S extends Schema<infer T> ? T : never;
export type Shape = Record<string, Schema<unknown>>;

type OptionalKeys<S extends Shape> = { [K in keyof S]: undefined extends Infer<S[K]> ? K : never }[keyof S];
type Flatten<T> = { [K in keyof T]: T[K] } & {};
export type ObjectOf<S extends Shape> = Flatten<
  { [K in Exclude<keyof S, OptionalKeys<S>>]: Infer<S[K]> } & { [K in OptionalKeys<S>]?: Infer<S[K]> }
>;

export function schema<T>(build: (joi: Joi.Root) => Joi.Schema): Schema<T> {
  let built: Joi.Schema | undefined;
  return {
    get joi() {
      return (built ??= build(validators().Joi));
    },
  };
}

/** Thrown by a rule to refuse a value. For a rule on an object, `field` says where to show it. */
export class Fault extends Error {
  constructor(
    readonly code: FaultCode,
    readonly detail: { field?: string; limit?: number | string } = {},
  ) {
    super(code);
  }
}

/** Adds a rule that returns the cleaned value or throws a Fault. */
export const refine = <T>(inner: Schema<T>, rule: (value: T) => T) => schema<T>(() => inner.joi.custom(rule));

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const text = (maxLength: number) =>
  refine(
    schema<string>((joi) => joi.string().trim().max(maxLength).required()),
    (value) => {
      if (UNSTORABLE.test(value)) throw new Fault('invalid');
      return value;
    },
  );

export const matching = (pattern: RegExp, code: FaultCode) =>
  refine(text(200), (value) => {
    if (!pattern.test(value)) throw new Fault(code);
    return value;
  });

export const decimal = (min: number, max: number) =>
  schema<number>((joi) => joi.number().min(min).max(max).required());

export const integer = (min = 0, max = Number.MAX_SAFE_INTEGER) =>
  schema<number>((joi) => joi.number().integer().min(min).max(max).required());

export const boolean = schema<boolean>((joi) => joi.boolean().required());

export const oneOf = <const T extends string>(values: readonly T[]) =>
  schema<T>((joi) =>
    joi
      .string()
      .valid(...values)
      .required(),
  );

export const optional = <T>(inner: Schema<T>) => schema<T | undefined>(() => inner.joi.optional());

export const nullable = <T>(inner: Schema<T>) => schema<T | null>(() => inner.joi.allow(null));

export const orBlank = (inner: Schema<string>) => schema<string>(() => inner.joi.allow(''));

export const list = <T>(item: Schema<T>, { min = 0, max }: { min?: number; max?: number } = {}) =>
  schema<T[]>((joi) => {
    const array = joi.array().items(item.joi.optional()).min(min).required();
    return max === undefined ? array : array.max(max);
  });

export const object = <S extends Shape>(shape: S) =>
  schema<ObjectOf<S>>((joi) =>
    joi.object(Object.fromEntries(Object.entries(shape).map(([key, field]) => [key, field.joi]))).required(),
  );

/** The same fields, each of which may be left out. */
export const partial = <S extends Shape>(shape: S) =>
  Object.fromEntries(Object.entries(shape).map(([key, field]) => [key, optional(field)])) as {
    [K in keyof S]: Schema<Infer<S[K]> | undefined>;
  };

/** An object with free keys. */
export const dictionary = <T>(value: Schema<T>) =>
  schema<Record<string, T>>((joi) => joi.object().pattern(joi.string(), value.joi).required());

export const toJsonSchema = (source: Schema<unknown>): Record<string, unknown> =>
  source.joi['~standard'].jsonSchema.output({ target: 'draft-2020-12' });
