import type { Type } from 'arktype';

export interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

/**
 * A JSON reviver that drops `$schema` and rewrites `anyOf: [X, null]` as X with a nullable type.
 * Fastify's serialiser validates a value against each branch of an `anyOf`, which is slow.
 */
function simplifyNode(key: string, node: JsonSchema | null): unknown {
  if (key === '$schema') return undefined;
  const [branch, ...otherBranches] = node?.anyOf?.filter(({ type }) => type !== 'null') ?? [];
  if (!branch || otherBranches.length) return node;
  const nullable = { ...branch, type: [branch.type, 'null'] };
  return branch.enum ? { ...nullable, enum: [...branch.enum, null] } : nullable;
}

export function toJsonSchema(schema: Type<object>): JsonSchema {
  return JSON.parse(JSON.stringify(schema.in.toJsonSchema()), simplifyNode) as JsonSchema;
}
