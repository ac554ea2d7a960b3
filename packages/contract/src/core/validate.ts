import type Joi from 'joi';
import type { FaultCode, FieldFaults } from './faults';
import { Fault, type Schema } from './schema';

const faultOfJoiType: Record<string, FaultCode> = {
  'any.required': 'required',
  'string.empty': 'required',
  'any.only': 'not_a_choice',
  'object.unknown': 'unknown_field',
  'string.max': 'too_long',
  'number.base': 'not_a_number',
  'number.integer': 'not_whole',
  'number.min': 'too_small',
  'number.max': 'too_large',
  'array.min': 'too_few',
  'array.max': 'too_many',
};

function collectFaults(details: Joi.ValidationErrorItem[]): FieldFaults {
  const faults: FieldFaults = {};
  for (const { type, path, context } of details) {
    const thrown: unknown = context?.error;
    if (thrown instanceof Fault) {
      const { field, limit } = thrown.detail;
      faults[(field ? [...path, field] : path).join('.')] ??= { code: thrown.code, limit };
    } else {
      const code = context?.value === '' ? 'required' : (faultOfJoiType[type] ?? 'invalid');
      faults[path.join('.')] ??= { code, limit: context?.limit as number | undefined };
    }
  }
  return faults;
}

export type Validated<T> = { value: T; faults?: undefined } | { value?: undefined; faults: FieldFaults };

/** Stops at the first fault unless `everyFault` is set, as it is for forms. */
export function validate<T>(source: Schema<T>, input: unknown, { everyFault = false } = {}): Validated<T> {
  const result = source.joi.validate(input, everyFault ? { abortEarly: false } : undefined);
  return result.error ? { faults: collectFaults(result.error.details) } : { value: result.value as T };
}
