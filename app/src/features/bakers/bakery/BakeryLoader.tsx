import type { Bakery } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { FormLoader } from '../../../ui/FormLoader';
import { useBakery } from '../queries';

interface BakeryLoaderProps {
  title: string;
  children: (bakery: Bakery) => ReactNode;
}

export function BakeryLoader(props: BakeryLoaderProps): ReactNode {
  return <FormLoader {...props} query={useBakery()} />;
}
