import type { TablePolicies } from './policy';

/** The rows hold only ids. `eraseAccount` releases the files, and `exportUserData` links them. */
export const mediaPolicies = {
  images: 'no_personal_data',
  deletedImages: 'no_personal_data',
} satisfies TablePolicies;
