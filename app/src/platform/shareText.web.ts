import { setStringAsync } from 'expo-clipboard';
import { toast } from './toast';
import { t } from './words';

/** Copies `message`, because many desktop browsers have no share sheet. */
export async function shareText(message: string): Promise<void> {
  await setStringAsync(message);
  toast.success(t('messageCopied'));
}
