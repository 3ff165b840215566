import { type, type Out, type Type } from 'arktype';
import { Refusal, type Problem, type ProblemTable } from './refusal';
import { countCharacters, normalizeInput } from './unicode';

declare module 'arktype' {
  interface ArkEnv {
    meta(): { refusal?: Problem };
  }
}

export const fieldProblems = {
  required: [400, 'This is needed.'],
  invalid: [400, 'This {{detail}}.'],
  too_short: [400, 'Use at least {{min}} characters.'],
  too_long: [400, 'Use at most {{max}} characters.'],
  too_small: [400, 'This must be {{min}} or more.'],
  too_big: [400, 'This must be {{max}} or less.'],
  too_many: [400, 'Choose at most {{max}}.'],
} as const satisfies ProblemTable;

export type TypedField<Value> = Type<(typed: string) => Out<Value>>;

/** A field that people type: `read` gives its clean value, or says what is wrong with it. */
export function typedField<Value>(read: (typed: string) => Value | Refusal): TypedField<Value> {
  return type('string').pipe((typed, context): unknown => {
    const value = read(typed);
    if (!(value instanceof Refusal)) return value;
    const { code, params } = value;
    return context.error({ expected: code, meta: { refusal: { code, params } } });
  }) as unknown as TypedField<Value>;
}

/** One character can carry any number of accents, so its stored size needs a limit too. */
const MAX_UNITS_PER_CHARACTER = 16;
const UNPRINTABLE = /[^\P{Cc}\s]|\p{Cs}/gu;

interface TextRules {
  max: number;
  min?: number;
  multiline?: boolean;
}

export function text({ max, min = 0, multiline = false }: TextRules): TypedField<string> {
  return typedField((typed) => {
    if (typed.trim().length > max * MAX_UNITS_PER_CHARACTER)
      return new Refusal('too_long', { max });
    const printable = normalizeInput(typed.replace(UNPRINTABLE, ''), 'NFC').trim();
    const clean = multiline ? printable.replace(/\r\n?/g, '\n') : printable.replace(/\s+/g, ' ');
    const length = countCharacters(clean);
    if (length > max) return new Refusal('too_long', { max });
    if (length < min) return length ? new Refusal('too_short', { min }) : new Refusal('required');
    return clean;
  });
}

export const Id = type(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/).describe('a UUID');

/** Schema for a subset of `values`. The output is deduplicated and in the order of `values`. */
export function defineEnumSet<Value extends string>(
  values: readonly Value[],
): Type<(selected: Value[]) => Out<Value[]>> {
  const schema = type
    .enumerated<readonly string[]>(...values)
    .array()
    .atMostLength(values.length)
    .pipe((selected) => values.filter((value) => selected.includes(value)));
  return schema as unknown as Type<(selected: Value[]) => Out<Value[]>>;
}
