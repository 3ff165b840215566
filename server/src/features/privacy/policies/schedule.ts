import type { TablePolicies } from './policy';

export const schedulePolicies = {} satisfies TablePolicies;
