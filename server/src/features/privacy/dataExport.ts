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

/** A JSON property with one row on each line. */
function formatTable(tableName: string, rows: unknown[]): string {
  const lines = rows.map((row) => `\n  ${JSON.stringify(row)}`);
  return `"${tableName}": [${lines.join(',')}]`;
}

/** Formats one table at a time, because a busy baker's whole document would block other requests. */
export async function exportUserData(services: Services, userId: string): Promise<string> {
  await spendTry(services, exportRateLimit, userId);
  const properties = [`"exportedAt": ${JSON.stringify(services.clock.now())}`];
  for (const [tableName, policy] of Object.entries(tablePolicies)) {
    if (policy === 'no_personal_data' || !policy.buildExport) continue;
    const rows = await policy.buildExport(services.db, userId).execute();
    properties.push(formatTable(tableName, rows));
  }
  properties.push(formatTable('images', await listImageUrls(services, userId)));
  return `{\n${properties.join(',\n')}\n}\n`;
}
