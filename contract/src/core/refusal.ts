import type { ProblemCode } from '../catalog';

export type Params = Record<string, string | number>;

/** What went wrong, without words. Whoever shows it words it, in the reader's language. */
export interface Problem {
  code: ProblemCode;
  params?: Params;
}

export type ProblemTable = Record<string, readonly [httpStatus: number, english: string]>;

/** The server throws it, the wire carries it, and the client throws it again. */
export class Refusal extends Error implements Problem {
  readonly code: ProblemCode;
  readonly params?: Params;
  readonly fields?: Record<string, Problem>;

  constructor(code: ProblemCode, params?: Params, fields?: Record<string, Problem>) {
    super(fields ? `${code} ${JSON.stringify(fields)}` : code);
    this.code = code;
    this.params = params;
    this.fields = fields;
  }

  /** A refusal that a form shows beside one field. */
  static ofField(field: string, code: ProblemCode, params?: Params): Refusal {
    return new Refusal(code, params, { [field]: { code, params } });
  }
}

export function isRefusal(error: unknown, code: ProblemCode): error is Refusal {
  return error instanceof Refusal && error.code === code;
}

/** Also the answer for what exists but belongs to someone else. */
export const notFound = (): Refusal => new Refusal('not_found');

export const generalProblems = {
  invalid_input: [400, 'Some details need another look.'],
  unreadable_request: [400, 'The request could not be read. Send a JSON object.'],
  signed_out: [401, 'Please sign in again.'],
  wrong_role: [403, 'Your kind of account can’t do this.'],
  wrong_origin: [403, 'This request came from another site.'],
  not_found: [404, 'We couldn’t find that. It may have been removed.'],
  request_too_large: [413, 'That is too large to send. The limit is {{limit}}.'],
  too_many_tries: [429, 'Too many tries. Try again in {{minutes}} min.'],
  server_fault: [500, 'Something went wrong on our side. Please try again.'],
  unreachable: [503, 'Can’t reach Cake Market. Check your connection and try again.'],
} as const satisfies ProblemTable;
