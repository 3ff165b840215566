import { type, type Type } from 'arktype';

export const PageQuery = type({
  'cursor?': 'string <= 200',
  limit: '1 <= number.integer <= 100 = 20',
});
export type PageQuery = typeof PageQuery.infer;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends object>(item: Type<Item>): Type<Page<Item>> {
  const items = (item as Type<object>).array();
  return type({ items, nextCursor: 'string | null' }) as unknown as Type<Page<Item>>;
}
