import { Id, type Endpoint } from '@cake-market/contract';
import { toJsonSchema } from '../../../server/src/platform/http/jsonSchema';

export interface SchemaField {
  /** Dot-separated. An array's element has the index 0. */
  path: string;
  types: string[];
  isId: boolean;
  isEnum: boolean;
}

const ID_PATTERN = Id.toJsonSchema()['pattern'];

function listChildFields(schema, prefix = ''): SchemaField[] {
  const branches = schema.oneOf ?? schema.anyOf;
  if (branches) return branches.flatMap((branch) => listChildFields(branch, prefix));
  const children = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return Object.keys(children).flatMap((key) => {
    const child = children[key];
    const field = {
      path: prefix + key,
      types: [child.type].flat(),
      isId: child.pattern === ID_PATTERN,
      isEnum: 'enum' in child || 'const' in child,
    };
    return [field, ...listChildFields(child, `${field.path}.`)];
  });
}

function matchesBranch({ properties }, input: object) {
  const discriminants = Object.keys(properties).filter((key) => 'const' in properties[key]);
  return discriminants.every((key) => properties[key].const === input[key]);
}

/** The fields of the body or query, at any depth. `input` selects the branch of a union. */
export function listSchemaFields(endpoint: Endpoint, input?: object): SchemaField[] {
  if (!endpoint.input) return [];
  const schema = toJsonSchema(endpoint.input);
  const selectedBranch = input && schema['oneOf']?.find((branch) => matchesBranch(branch, input));
  return listChildFields(selectedBranch ?? schema);
}

export function listPathParameters(endpoint: Endpoint): string[] {
  return endpoint.path.match(/(?<=:)\w+/g) ?? [];
}

/** The paths of all ids in a request: path parameters first, then the schema's fields. */
export function listIdPaths(endpoint: Endpoint): string[] {
  const idFields = listSchemaFields(endpoint).filter((field) => field.isId);
  return [...listPathParameters(endpoint), ...idFields.map((field) => field.path)];
}

export function getField(input: object, path: string) {
  return path.split('.').reduce((value, key) => value?.[key], input);
}

/** Returns a copy of `input`. Missing parents of `path` are created. */
export function replaceField(input: object | undefined, path: string, value: unknown) {
  const [key, ...childKeys] = path.split('.');
  const child = childKeys.length ? replaceField(input?.[key], childKeys.join('.'), value) : value;
  return key === '0' ? [child] : { ...input, [key]: child };
}
