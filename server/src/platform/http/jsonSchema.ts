import type { Type } from 'arktype';

export interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

/** Fastify's serialiser validates a value against each branch of an `anyOf`, which is slow. */
function inlineNull(key: string, node: JsonSchema | null): unknown {
  if (key === '$schema') return undefined;
  const [only, ...others] = node?.anyOf?.filter((branch) => branch.type !== 'null') ?? [];
  if (!only || others.length) return node;
  return { ...only, type: [only.type, 'null'], ...(only.enum && { enum: [...only.enum, null] }) };
}

export function toJsonSchema(schema: Type<object>): JsonSchema {
  return JSON.parse(JSON.stringify(schema.in.toJsonSchema()), inlineNull) as JsonSchema;
}
