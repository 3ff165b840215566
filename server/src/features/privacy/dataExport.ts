import { DAY } from '@cake-market/contract';
import { spendTry, type Allowance } from '../../platform/allowance';
import type { Services } from '../../platform/services';
import { privateImage } from '../media/links';
import { tablePolicies } from './policies';

const exportRateLimit: Allowance = { name: 'data-export', tries: 10, per: DAY };

/** The URLs are signed, and valid for at least a day. */
async function listImageUrls(
  services: Services,
  userId: string,
): Promise<{ id: string; url: string }[]> {
  const images = await services.db
    .selectFrom('images')
    .select('id')
    .where('ownerId', '=', userId)
    .execute();
  return images.map(({ id }) => ({
    id,
    url: services.settings.publicUrl + privateImage(services, id).url,
  }));
}

export async function exportUserData(services: Services, userId: string): Promise<string> {
  await spendTry(services, exportRateLimit, userId);
  const document: Record<string, unknown> = { exportedAt: services.clock.now() };
  for (const [tableName, policy] of Object.entries(tablePolicies)) {
    if (policy === 'no_personal_data' || !policy.buildExport) continue;
    document[tableName] = await policy.buildExport(services.db, userId).execute();
  }
  document.images = await listImageUrls(services, userId);
  return JSON.stringify(document, null, 2);
}
