import { createHash } from 'node:crypto';
import { camelCase } from 'es-toolkit/string';
import { sql, type Compilable, type RawBuilder } from 'kysely';
import type { Reader } from '../services';
import type { Database } from './connect';

/** Stands for the argument `name` in a compiled query, and is replaced on each execution. */
class Placeholder {
  constructor(readonly name: string) {}
}

export type BindArgument<Args> = <Name extends keyof Args & string>(
  name: Name,
) => RawBuilder<Args[Name]>;

export type Prepared<Args, Row> = (reader: Reader, args: Args) => Promise<Row[]>;

interface Statement {
  name: string;
  text: string;
  parameters: readonly unknown[];
}

function toStatement(query: Compilable): Statement {
  const { sql: text, parameters } = query.compile();
  return { name: createHash('sha1').update(text).digest('hex'), text, parameters };
}

/**
 * For the most frequent queries. The query is built once instead of per request, and
 * PostgreSQL plans it once per connection. Name its columns: a prepared `*` breaks on a new one.
 * It takes two calls, so that TypeScript can infer `Row` while the caller specifies `Args`.
 */
export function prepared<Args extends object>() {
  return <Row>(
    build: (db: Database, bind: BindArgument<Args>) => Compilable<Row>,
  ): Prepared<Args, Row> => {
    let statement: Statement | undefined;
    let cachedColumns: string[] | undefined;
    return async ({ db, connection }, args) => {
      statement ??= toStatement(build(db, (name) => sql`${new Placeholder(name)}`));
      const { name, text, parameters } = statement;
      const values = parameters.map((value) =>
        value instanceof Placeholder ? args[value.name as keyof Args] : value,
      );
      const { rows, fields } = await connection.query<unknown[]>({
        name,
        text,
        values,
        rowMode: 'array',
      });
      const columns = (cachedColumns ??= fields.map((field) => camelCase(field.name)));
      return rows.map((cells) => {
        const row: Record<string, unknown> = {};
        for (const [index, column] of columns.entries()) row[column] = cells[index];
        return row as Row;
      });
    };
  };
}

/**
 * Hides a parameter's value from the planner. PostgreSQL replans a prepared statement on every
 * execution if a known LIMIT or array length makes its estimated cost much lower.
 */
export function hideFromPlanner<Value>(
  parameter: RawBuilder<Value>,
  sqlType: 'integer' | 'bytea[]',
): RawBuilder<Value> {
  return sql`(select ${parameter}::${sql.raw(sqlType)})::${sql.raw(sqlType)}`;
}
