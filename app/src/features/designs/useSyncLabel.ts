import { useOnline } from '../../platform/connection';
import type { DesignView } from './designView';
import { t } from './words';

export function useSyncLabel(design: DesignView | undefined): string {
  const isOnline = useOnline();
  if (!design) return '';
  const { saved, draft } = design;
  if (!draft) return t(saved ? 'sync.saved' : 'sync.empty');
  if (draft.problem) return t('sync.rejected');
  return t(isOnline ? 'sync.saving' : 'sync.offline');
}
