import type { Database } from '../../../platform/database/connect';
import type { DB } from '../../../platform/database/tables';

interface Statement {
  execute(): Promise<unknown[]>;
}

export interface PersonalDataPolicy {
  /** Selects the user's rows for "Download my data". Omitted for credentials and internal state. */
  buildExport?: (db: Database, userId: string) => Statement;
  /** Deletes or blanks the user's personal data. Empty if there is none, or a cascade deletes it. */
  buildErasure: (db: Database, userId: string) => Statement[];
}

/** `no_personal_data` means that the table holds only ids, amounts, dates and states. */
export type TablePolicy = PersonalDataPolicy | 'no_personal_data';

export type TablePolicies = Partial<Record<keyof DB, TablePolicy>>;
