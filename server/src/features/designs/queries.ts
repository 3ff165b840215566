import { notFound, type Cake, type Design, type Page, type PageQuery } from '@cake-market/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { fetchPageByTime, mapPage } from '../../platform/database/paging';
import type { DB, DesignImageKind, GenerationState } from '../../platform/database/tables';
import type { Served } from '../../platform/http/route';
import type { Reader } from '../../platform/services';
import { privateImage } from '../media/links';
import { selectGenerationState } from './generationState';

interface DesignRow extends Pick<Design, 'id' | 'revision' | 'status' | 'selectedPreview'> {
  cake: Cake;
  requestCount: number;
  referencePhotoIds: string[];
  previewIds: string[];
  generation: { state: GenerationState; start: string } | null;
  updatedAt: Date;
}

const designStatus = sql<Design['status']>`case
  when exists (
    select from orders
    where design_id = designs.id and (closed_at is null or status = 'delivered')
  ) then 'ordered'
  when exists (select from design_copies where design_id = designs.id) then 'shared'
  else 'draft'
end`;

const requestCount = sql<number>`(
  select count(*) from conversations where design_id = designs.id and request_status <> 'none'
)`;

function selectImageIds(kind: DesignImageKind): RawBuilder<string[]> {
  return sql`array(
    select image_id from design_images
    where design_id = designs.id and kind = ${kind} order by position
  )`;
}

function selectDesigns(
  reader: Reader,
  customerId: string,
): SelectQueryBuilder<DB, 'designs', DesignRow> {
  return reader.db
    .selectFrom('designs')
    .select(['id', 'revision', 'cake', 'selectedPreview', 'updatedAt'])
    .select((eb) => [
      designStatus.as('status'),
      requestCount.as('requestCount'),
      selectImageIds('reference').as('referencePhotoIds'),
      selectImageIds('preview').as('previewIds'),
      jsonObjectFrom(
        eb
          .selectFrom('previewGenerations')
          .select([selectGenerationState(reader).as('state'), 'startedAt as start'])
          .whereRef('designId', '=', 'designs.id')
          .orderBy('previewGenerations.id', 'desc')
          .limit(1),
      ).as('generation'),
    ])
    .where('customerId', '=', customerId);
}

function toDesign(reader: Reader, row: DesignRow): Served<Design> {
  const { cake, referencePhotoIds, previewIds, generation, ...fields } = row;
  return {
    ...cake,
    ...fields,
    referencePhotos: referencePhotoIds.map((imageId) => privateImage(reader, imageId)),
    previews: previewIds.map((imageId) => privateImage(reader, imageId)),
    generation: generation && { state: generation.state, startedAt: new Date(generation.start) },
  };
}

export async function getDesign(
  reader: Reader,
  customerId: string,
  designId: string,
  { includeHidden = false } = {},
): Promise<Served<Design>> {
  const row = await selectDesigns(reader, customerId)
    .where('id', '=', designId)
    .$if(!includeHidden, (query) => query.where('hidden', '=', false))
    .executeTakeFirstOrThrow(notFound);
  return toDesign(reader, row);
}

export async function listDesigns(
  reader: Reader,
  customerId: string,
  page: PageQuery,
): Promise<Page<Served<Design>>> {
  const query = selectDesigns(reader, customerId).where('hidden', '=', false);
  const rowPage = await fetchPageByTime(query, page, {
    timeColumn: 'updatedAt',
    idColumn: 'id',
    direction: 'desc',
  });
  return mapPage(rowPage, (row) => toDesign(reader, row));
}
