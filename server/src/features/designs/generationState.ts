import { GENERATION_TIMEOUT, later } from '@cake-market/contract';
import { sql, type RawBuilder } from 'kysely';
import type { GenerationState } from '../../platform/database/tables';
import type { Reader } from '../../platform/services';

/** SQL predicate: the `preview_generations` row is still running after `GENERATION_TIMEOUT`. */
export function isGenerationOverdue({ clock }: Reader): RawBuilder<boolean> {
  const cutoff = later(clock.now(), -GENERATION_TIMEOUT);
  return sql`(state = 'running' and started_at <= ${cutoff})`;
}

/** The row's state with the timeout applied, so that no read depends on the sweep. */
export function selectGenerationState(reader: Reader): RawBuilder<GenerationState> {
  return sql`(case when ${isGenerationOverdue(reader)} then 'timed_out' else state end)`;
}
