import { isRefusal } from '@cake-market/contract';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { BakerProfile } from '../bakers/BakerScreen';
import { useShopOwner } from './queries';
import { t } from './words';

export function ShopScreen({ route, navigation }: ScreenProps<'Shop'>): ReactNode {
  const query = useShopOwner(route.params.slug);
  const isUnknown = isRefusal(query.error, 'not_found');
  if (query.data && !isUnknown) return <BakerProfile bakerId={query.data.bakerId} />;
  return (
    <Screen title={t('title')}>
      {isUnknown ? (
        <EmptyState icon={Store} title={t('unknown.title')} body={t('unknown.body')}>
          <Button label={t('unknown.home')} onPress={() => navigation.popToTop()} />
        </EmptyState>
      ) : (
        <Loaded query={query}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
