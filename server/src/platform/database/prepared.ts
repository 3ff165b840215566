import { createHash } from 'node:crypto';
import { sql, type Compilable, type RawBuilder } from 'kysely';
import type { Reader } from '../services';
import type { Database } from './connect';

class Slot {
  constructor(readonly name: string) {}
}

export type SlotOf<Args> = <Name extends keyof Args & string>(name: Name) => RawBuilder<Args[Name]>;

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

const camelCase = (column: string): string =>
  column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

/**
 * For the most frequent queries. The query is built once instead of per request, and
 * PostgreSQL plans it once per connection. Name its columns: a prepared `*` breaks on a new one.
 */
export function prepared<Args extends object>() {
  return <Row>(
    build: (db: Database, slot: SlotOf<Args>) => Compilable<Row>,
  ): Prepared<Args, Row> => {
    let statement: Statement | undefined;
    let keys: string[] | undefined;
    return async ({ db, connection }, args) => {
      statement ??= toStatement(build(db, (name) => sql`${new Slot(name)}`));
      const { name, text, parameters } = statement;
      const values = parameters.map((value) =>
        value instanceof Slot ? args[value.name as keyof Args] : value,
      );
      const { rows, fields } = await connection.query<unknown[]>({
        name,
        text,
        values,
        rowMode: 'array',
      });
      const columns = (keys ??= fields.map((field) => camelCase(field.name)));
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
