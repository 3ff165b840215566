import { type, type ArkError } from 'arktype';
import { Refusal, type Problem } from './refusal';

export interface Schema<Input = unknown, Output = unknown> {
  (data: unknown): unknown;
  inferIn: Input;
  infer: Output;
}

function toFieldProblem(error: ArkError): Problem {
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

/** Validates `data` for forms and for the server. Returns the error instead of throwing it. */
export function parse<Output>(schema: Schema<unknown, Output>, data: unknown): Output | Refusal {
  const result = schema(data);
  if (!(result instanceof type.errors)) return result as Output;
  const fields = result.issues.map(
    (error) => [error.path.join('.'), toFieldProblem(error)] as const,
  );
  return new Refusal('invalid_input', undefined, Object.fromEntries(fields));
}
