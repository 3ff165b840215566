import { Id, notFound, parse, Refusal, type Endpoint } from '@cake-market/contract';
import type { FastifyRequest } from 'fastify';
import { toJsonSchema, type JsonSchema } from './jsonSchema';

type Fields = Record<string, unknown>;

/** Converts query text to the type in `schema`. An invalid `value` is left for validation to reject. */
function coerceQueryValue(value: unknown, schema: JsonSchema | undefined): unknown {
  switch (schema?.type) {
    case 'number':
    case 'integer':
      return value === '' || Number.isNaN(Number(value)) ? value : Number(value);
    case 'boolean':
      return value === 'true' || value === 'false' ? value === 'true' : value;
    case 'array':
      return [value].flat();
    default:
      return value;
  }
}

function createFieldReader({
  method,
  input,
  upload,
}: Endpoint): (request: FastifyRequest) => object {
  if (upload) return ({ body }) => ({ bytes: body ?? Buffer.alloc(0) });
  if (!input) return () => ({});
  const schema = input.onDeepUndeclaredKey('delete');
  const { properties } = toJsonSchema(input);
  const coerceQuery = (query: Fields): Fields =>
    Object.fromEntries(
      Object.entries(query).map(([name, value]) => [
        name,
        coerceQueryValue(value, properties?.[name]),
      ]),
    );

  return ({ query, body = {} }) => {
    if (typeof body !== 'object' || !body || Array.isArray(body))
      throw new Refusal('unreadable_request');
    const parsed = parse(schema, method === 'GET' ? coerceQuery(query as Fields) : body);
    if (parsed instanceof Refusal) throw parsed;
    return parsed;
  };
}

/** Returns a function that validates a request's path ids and fields, and merges them. */
export function createInputReader(endpoint: Endpoint): (request: FastifyRequest) => object {
  const readFields = createFieldReader(endpoint);
  return (request) => {
    const ids: Record<string, string> = {};
    for (const [name, value] of Object.entries(request.params as Record<string, string>)) {
      ids[name] = value.toLowerCase();
      if (!Id.allows(ids[name])) throw notFound();
    }
    return { ...readFields(request), ...ids };
  };
}
