import {
  describeFaults,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
  errors,
  type FaultCode,
  type FieldFaults,
  type Schema,
  validate,
} from '@pesantren/contract';

/** A refusal that the caller is told about, over HTTP or on the command line. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(details.message ?? errors[code][1]);
  }

  get status(): number {
    return errors[this.code][0];
  }

  get body(): ErrorBody {
    return { ...this.details, code: this.code, message: this.message };
  }
}

const invalidInput = (fields: FieldFaults) =>
  new Refusal('invalid_input', { fields, message: describeFaults(fields) });

export const invalidField = (field: string, code: FaultCode, limit?: number | string) =>
  invalidInput({ [field]: { code, limit } });

export function validated<T>(schema: Schema<T>, input: unknown): T {
  const result = validate(schema, input);
  if (result.faults) throw invalidInput(result.faults);
  return result.value;
}

export function found<T>(row: T | undefined | null): T {
  if (row === undefined || row === null) throw new Refusal('not_found');
  return row;
}
