import { bakerLimits } from '@cake-market/contract';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useUser } from '../../../platform/currentUser';
import { EmptyState } from '../../../ui/EmptyState';
import { Grid } from '../../../ui/Grid';
import { Loaded } from '../../../ui/Loaded';
import { Screen } from '../../../ui/Screen';
import { useIsLargeText, useIsWide } from '../../../ui/theme';
import { usePortfolio } from '../queries';
import { t } from '../words';
import { PortfolioTile } from './PortfolioTile';
import { UploadControls } from './UploadControls';

export function PortfolioScreen(): ReactNode {
  const query = usePortfolio(useUser().id);
  const phoneColumnCount = useIsLargeText() ? 1 : 2;
  const columnCount = useIsWide() ? 4 : phoneColumnCount;
  const photoCount = query.data?.length ?? 0;
  return (
    <Screen
      wide
      title={t('portfolio.title')}
      subtitle={query.data && t('portfolio.count', { photoCount, max: bakerLimits.portfolio })}
      footer={query.data && <UploadControls photoCount={photoCount} />}
    >
      <Loaded query={query}>
        {(items) =>
          items.length ? (
            <Grid columnCount={columnCount}>
              {items.map((item, index) => (
                <PortfolioTile key={item.id} item={item} index={index} />
              ))}
            </Grid>
          ) : (
            <EmptyState
              icon={Images}
              title={t('portfolio.emptyTitle')}
              body={t('portfolio.emptyBody')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
