import { sql, type RawBuilder } from 'kysely';

/** The calendar day in India of a timestamp `column`, as "2027-01-09". */
export function selectBusinessDay(column: string): RawBuilder<string> {
  return sql`(${sql.ref(column)} at time zone 'Asia/Kolkata')::date`;
}
