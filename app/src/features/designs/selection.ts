import { accountAtom } from '../../platform/accountStorage';

/** The design that "Find a baker" was pressed for. The share form preselects it. */
export const selectedDesignIdAtom = accountAtom<string | null>('selectedDesignId', null);
