import type {
  Endpoint,
  EndpointTable,
  Instant,
  OutputOf,
  ParsedInputOf,
} from '@cake-market/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Services } from '../services';
import type { Viewer } from './viewer';

/** A contract type as a handler gives it: with a `Date` wherever the wire has an instant. */
export type Served<Value> = Value extends Instant
  ? Date
  : Value extends object
    ? { [Key in keyof Value]: Served<Value[Key]> }
    : Value;

export interface Call<Input = unknown, Who = Viewer | undefined> {
  services: Services;
  viewer: Who;
  input: Input;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Handler<E extends Endpoint> = (
  call: Call<ParsedInputOf<E>, E['access'] extends 'public' ? undefined : Viewer>,
) => Served<OutputOf<E>> | Promise<Served<OutputOf<E>>>;

export interface Route {
  name: string;
  endpoint: Endpoint;
  handle: (call: Call) => unknown;
}

/** Gives each endpoint its handler. Role and input are checked before a handler runs. */
export function implement<Table extends EndpointTable>(
  endpoints: Table,
  handlers: { [Name in keyof Table]: Handler<Table[Name]> },
): Route[] {
  return Object.entries(endpoints).map(([name, endpoint]) => ({
    name,
    endpoint,
    handle: handlers[name] as Route['handle'],
  }));
}
