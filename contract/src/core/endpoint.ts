import type { Type } from 'arktype';

export const roles = ['customer', 'baker', 'delivery'] as const;
export type Role = (typeof roles)[number];

export const API_PREFIX = '/api/v1';

/** Browser tabs share one cookie, so each says whose work it is sending. */
export const ACCOUNT_HEADER = 'x-account-id';

export interface Endpoint {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` is a UUID. */
  path: `/${string}`;
  access: 'public' | readonly Role[];
  /** The query of a GET, otherwise the JSON body. */
  input?: Type<object>;
  /** The body is a file's bytes. */
  upload?: { maxBytes: number };
  /** Fields that it doesn't declare never leave the server. Without it the answer is 204. */
  output?: Type<object>;
}

export type EndpointTable = Record<string, Endpoint>;

type PathIds<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Record<Name, string> & PathIds<Rest>
  : Path extends `${string}:${infer Name}`
    ? Record<Name, string>
    : unknown;

type InputSide<E extends Endpoint, Side extends 'inferIn' | 'infer'> = PathIds<E['path']> &
  (E extends { input: Record<Side, infer Fields> } ? Fields : unknown) &
  (E extends { upload: object } ? { bytes: Uint8Array } : unknown);

/** What a caller passes: the path's ids and the input's fields, in one object. */
export type InputOf<E extends Endpoint> = InputSide<E, 'inferIn'>;
export type ParsedInputOf<E extends Endpoint> = InputSide<E, 'infer'>;
export type OutputOf<E extends Endpoint> = E extends { output: { infer: infer Output } }
  ? Output
  : void;
