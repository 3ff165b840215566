import { isRefusal } from '@cake-market/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { describeError } from '../platform/api';
import { useOnline } from '../platform/connection';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { space, useColors } from './theme';
import { t } from './words';

export function Spinner(): ReactNode {
  const { accent } = useColors();
  return (
    <ActivityIndicator
      // React Native does not map `aria-label` for this component.
      accessibilityLabel={t('loading')}
      accessible
      color={accent}
      size="large"
      style={{ flexGrow: 1, padding: space.xl }}
    />
  );
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  /** Replaces the spinner. */
  placeholder?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else its loading, offline or error state. */
export function Loaded<Data>({ query, placeholder, children }: LoadedProps<Data>): ReactNode {
  const online = useOnline();
  const { data, error } = query;
  // What the viewer may no longer see must not stay on screen from the cache.
  if (data !== undefined && !isRefusal(error, 'not_found')) return children(data);
  if (!online)
    return <EmptyState icon={WifiOff} title={t('notSaved.title')} body={t('notSaved.body')} />;
  if (!error) return placeholder ?? <Spinner />;
  return (
    <EmptyState icon={CircleAlert} title={t('failed.title')} body={describeError(error)}>
      <Button kind="secondary" label={t('tryAgain')} onPress={query.refetch} />
    </EmptyState>
  );
}
