import { getMissingFields, notFound, Refusal } from '@cake-market/contract';
import { enqueue } from '../../platform/jobs';
import type { Tx } from '../../platform/services';
import { lockAccount } from '../accounts/users';
import { containsBlockedWord } from './blocklist';
import { lockDesign } from './designs';
import { generationJob } from './generationJob';
import { buildPrompt } from './prompt';
import { getDesign } from './queries';
import { reserveGeneration } from './quota';

/** Does nothing while a generation for the design is running, so a double tap reserves one. */
export async function startGeneration(tx: Tx, customerId: string, designId: string): Promise<void> {
  await lockAccount(tx, customerId);
  const { cake } = await lockDesign(tx, customerId, designId);
  const { generation } = await getDesign(tx, customerId, designId);
  if (generation?.state === 'running') return;
  if (getMissingFields(cake).length) throw new Refusal('design_incomplete');
  if (containsBlockedWord(buildPrompt(cake))) throw new Refusal('theme_refused');

  const generationId = await reserveGeneration(tx, customerId, designId);
  await enqueue(tx, generationJob, { generationId });
  tx.hint([customerId], ['designs']);
}

export async function selectPreview(
  tx: Tx,
  customerId: string,
  designId: string,
  imageId: string | null,
): Promise<void> {
  await lockDesign(tx, customerId, designId);
  const { previews } = await getDesign(tx, customerId, designId);
  const selectedPreview = imageId === null ? null : previews.findIndex(({ id }) => id === imageId);
  if (selectedPreview === -1) throw notFound();
  await tx.db.updateTable('designs').set({ selectedPreview }).where('id', '=', designId).execute();
  tx.hint([customerId], ['designs']);
}
