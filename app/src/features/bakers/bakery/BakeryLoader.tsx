import type { Bakery } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Loaded } from '../../../ui/Loaded';
import { Screen } from '../../../ui/Screen';
import { useBakery } from '../queries';

interface BakeryLoaderProps {
  title: string;
  children: (bakery: Bakery) => ReactNode;
}

/** Defers a form screen until the bakery, which supplies its default values, has loaded. */
export function BakeryLoader({ title, children }: BakeryLoaderProps): ReactNode {
  const query = useBakery();
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
