import { type, type ArkError, type Out, type Type } from 'arktype';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { Refusal, type Problem, type ProblemTable } from './refusal';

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

/** 30 is the limit of Unicode's Stream-Safe Text Format. U+FF9E and U+FF9F decompose to marks. */
const EXCESS_COMBINING_MARKS = /([\uFF9E\uFF9F\p{M}]{30})[\uFF9E\uFF9F\p{M}]+/gu;

/** Truncates each run of combining marks first, because `normalize` sorts it in quadratic time. */
export function normalizeInput(input: string, form: 'NFC' | 'NFKC'): string {
  return input.replace(EXCESS_COMBINING_MARKS, '$1').normalize(form);
}

/** Counts as a reader does: "कि" and a family emoji are one character each. */
export const countCharacters: (text: string) => number = countGraphemes;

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

/** Indian scripts keep their digits at places 6 to 15 of a row of sixteen code points. */
export function toLatinDigits(typed: string): string {
  return normalizeInput(typed, 'NFKC').replace(/(?=\p{Nd})[\u0966-\u0DEF]/gu, (digit) =>
    String((digit.charCodeAt(0) % 16) - 6),
  );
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

function problemOf(error: ArkError): Problem {
  if (error.meta?.refusal) return error.meta.refusal;
  if (error.code === 'required' || error.data == null) return { code: 'required' };
  if (error.code === 'min') return { code: 'too_small', params: { min: error.rule } };
  if (error.code === 'max') return { code: 'too_big', params: { max: error.rule } };
  if (error.code === 'maxLength') {
    const code = typeof error.data === 'string' ? 'too_long' : 'too_many';
    return { code, params: { max: error.rule } };
  }
  return { code: 'invalid', params: { detail: error.message } };
}

export interface Schema<Input = unknown, Output = unknown> {
  (data: unknown): unknown;
  inferIn: Input;
  infer: Output;
}

/** The one validation step of forms and of the server. */
export function parse<Output>(schema: Schema<unknown, Output>, data: unknown): Output | Refusal {
  const result = schema(data);
  if (!(result instanceof type.errors)) return result as Output;
  const fields = result.issues.map((error) => [error.path.join('.'), problemOf(error)] as const);
  return new Refusal('invalid_input', undefined, Object.fromEntries(fields));
}
