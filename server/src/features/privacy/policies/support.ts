import type { TablePolicies } from './policy';

export const supportPolicies = { complaints: 'no_personal_data' } satisfies TablePolicies;
