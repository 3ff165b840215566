import { prepared } from '../../platform/database/prepared';
import type { Reader, Tx } from '../../platform/services';

const queryHiddenImage = prepared<{ id: string }>()((db, bind) =>
  db.selectFrom('images').select('id').where('id', '=', bind('id')).where('isHidden', 'is', true),
);

export async function isImageHidden(reader: Reader, id: string): Promise<boolean> {
  const rows = await queryHiddenImage(reader, { id });
  return rows.length > 0;
}

/** Revokes every link to these images, including public links, which never expire. */
export async function hideImages({ db }: Tx, imageIds: string[]): Promise<void> {
  await db.updateTable('images').set({ isHidden: true }).where('id', 'in', imageIds).execute();
}
