import { once } from 'node:events';
import { GENERATION_TIMEOUT, PREVIEWS_PER_GENERATION, type Cake } from '@cake-market/contract';
import type { Job } from '../../platform/jobs';
import type { Services, Tx } from '../../platform/services';
import { scopeToUser } from '../../platform/userScope';
import { storeImage } from '../media/images';
import { containsBlockedWord } from './blocklist';
import { replaceDesignImages } from './designImages';
import { lockDesignIfExists } from './designs';
import { isGenerationOverdue, selectGenerationState } from './generationState';
import { buildPrompt, hasSameAppearance } from './prompt';
import { lockQuota } from './quota';

interface Generation {
  id: number;
  customerId: string;
  designId: string;
  cake: Cake;
  startedAt: Date;
}

type GenerationResult =
  { state: 'done'; imageIds: string[] } | { state: 'failed' | 'timed_out' | 'refused' };

function findRunningGeneration(services: Services, id: number): Promise<Generation | undefined> {
  return services.db
    .selectFrom('previewGenerations')
    .innerJoin('designs', 'designs.id', 'previewGenerations.designId')
    .select([
      'previewGenerations.id',
      'designs.customerId',
      'designs.id as designId',
      'cake',
      'startedAt',
    ])
    .where('previewGenerations.id', '=', id)
    .where(selectGenerationState(services), '=', 'running')
    .executeTakeFirst();
}

async function generateImages(
  services: Services,
  { customerId, cake, startedAt }: Generation,
): Promise<GenerationResult> {
  const { providers, clock, log } = services;
  if (!providers.imageGenerator) return { state: 'failed' };
  const text = buildPrompt(cake);
  // The design may have been edited since the request passed this check.
  if (containsBlockedWord(text)) return { state: 'refused' };

  const remainingMs = startedAt.getTime() + GENERATION_TIMEOUT - clock.now().getTime();
  const signal = AbortSignal.timeout(Math.max(remainingMs, 0));
  try {
    // The race enforces the timeout on a provider that ignores `signal`.
    const images = await Promise.race([
      providers.imageGenerator.generate({ text, cake }, PREVIEWS_PER_GENERATION, signal),
      once(signal, 'abort').then(() => 'timed_out' as const),
    ]);
    if (images === 'refused' || images === 'timed_out') return { state: images };
    if (!images.length) throw new Error('ImageGenerator.generate returned 0 images');
    const imageIds = await Promise.all(
      images
        .slice(0, PREVIEWS_PER_GENERATION)
        .map((bytes) =>
          storeImage(scopeToUser(services, { userId: customerId }), customerId, bytes),
        ),
    );
    return { state: 'done', imageIds };
  } catch (error) {
    log.warn({ err: error }, 'Preview generation failed');
    return { state: signal.aborted ? 'timed_out' : 'failed' };
  }
}

async function recordResult(
  tx: Tx,
  generation: Generation,
  result: GenerationResult,
): Promise<void> {
  const design = await lockDesignIfExists(tx, generation.designId);
  await lockQuota(tx);
  // An overdue generation has been refunded, so its late result is discarded.
  const updatedRow = await tx.db
    .updateTable('previewGenerations')
    .set({ state: result.state })
    .where('id', '=', generation.id)
    .where(selectGenerationState(tx), '=', 'running')
    .returning('id')
    .executeTakeFirst();
  tx.hint([generation.customerId], ['designs']);
  if (!updatedRow || !design || result.state !== 'done') return;

  await replaceDesignImages(tx, design.id, 'preview', result.imageIds);
  await tx.db
    .updateTable('designs')
    .set({ selectedPreview: hasSameAppearance(design.cake, generation.cake) ? 0 : null })
    .where('id', '=', design.id)
    .execute();
}

export const generationJob: Job<{ generationId: number }> = {
  name: 'generate_previews',
  // The image API has no idempotency key, so a retry could be billed twice.
  maxAttempts: 1,
  async run(services, { generationId }) {
    const generation = await findRunningGeneration(services, generationId);
    if (!generation) return;
    const result = await generateImages(services, generation);
    await services.transact((tx) => recordResult(tx, generation, result));
  },
};

/** Sweep for generations whose job was lost with a crashed server. */
export function expireOverdueGenerations(services: Services): Promise<void> {
  return services.transact(async (tx) => {
    const expiredRows = await tx.db
      .updateTable('previewGenerations')
      .set({ state: 'timed_out' })
      .where(isGenerationOverdue(tx))
      .returning('customerId')
      .execute();
    tx.hint(
      expiredRows.map((row) => row.customerId),
      ['designs'],
    );
  });
}
