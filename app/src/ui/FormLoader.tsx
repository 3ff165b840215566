import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Loaded } from './Loaded';
import { Screen, type FrameProps } from './Screen';

interface FormLoaderProps<Data> extends Pick<FrameProps, 'title' | 'wide'> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Defers a form screen until `query`, which supplies its default values, has loaded. */
export function FormLoader<Data>({ query, children, ...frame }: FormLoaderProps<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <Screen {...frame}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
