import {
  bakerLimits,
  CARD_PHOTO_COUNT,
  type Bakery,
  type PortfolioItem,
} from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import QrCode from 'lucide-react-native/icons/qr-code';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useUser } from '../../../platform/currentUser';
import { useSite } from '../../../platform/useSite';
import { Card } from '../../../ui/Card';
import { Columns, Section } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/Loaded';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useIsWide } from '../../../ui/theme';
import { PauseControl } from '../../schedule/PauseControl';
import { BakerCard } from '../BakerCard';
import { formatFromPrice } from '../format';
import { UploadControls } from '../portfolio/UploadControls';
import { useBakery, usePortfolio } from '../queries';
import { t } from '../words';
import { ProfileChecklist } from './ProfileChecklist';

interface ProfileContentProps {
  bakery: Bakery;
  portfolio: PortfolioItem[];
}

function ProfileContent({ bakery, portfolio }: ProfileContentProps): ReactNode {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isUnlisted = useSite()?.requireFssai && !bakery.fssaiNumber;
  const prices = bakery.basePrices.map((price) => price.priceMinor);
  const fromPriceMinor = prices.length ? Math.min(...prices) : null;
  const photos = portfolio.slice(0, CARD_PHOTO_COUNT).map((item) => item.image);
  const preview = (
    <Section title={t('profile.preview')}>
      <BakerCard baker={{ ...bakery, fromPriceMinor, photos }} />
      <UploadControls photoCount={portfolio.length} />
    </Section>
  );
  const sections = (
    <>
      {isUnlisted && <Notice tone="warning" text={t('profile.unlisted')} />}
      {bakery.isPaused && <PauseControl />}
      <ProfileChecklist bakery={bakery} photoCount={portfolio.length} />
      <Card flush>
        <ListRow
          icon={QrCode}
          title={t('profile.shopLink')}
          detail={t('profile.shopLinkDetail')}
          onPress={() => navigation.navigate('ShopLink')}
        />
      </Card>
      {!isWide && preview}
      <Card flush>
        <ListRow
          icon={Images}
          title={t('portfolio.title')}
          detail={t('portfolio.count', {
            photoCount: portfolio.length,
            max: bakerLimits.portfolio,
          })}
          onPress={() => navigation.navigate('Portfolio')}
        />
        <ListRow
          icon={IndianRupee}
          title={t('prices.title')}
          detail={fromPriceMinor ? formatFromPrice(fromPriceMinor) : t('profile.noPrices')}
          onPress={() => navigation.navigate('BasePrices')}
        />
        <ListRow
          icon={Store}
          title={t('details.title')}
          detail={t('profile.detailsDetail')}
          onPress={() => navigation.navigate('EditBakery')}
        />
        <ListRow
          icon={Star}
          title={t('profile.reviews')}
          detail={t('profile.reviewsDetail')}
          onPress={() => navigation.navigate('Reviews', { bakerId: bakery.id })}
        />
      </Card>
    </>
  );
  return isWide ? <Columns start={sections} end={preview} /> : sections;
}

export function ProfileScreen(): ReactNode {
  const bakeryQuery = useBakery();
  const portfolioQuery = usePortfolio(useUser().id);
  return (
    <Screen wide title={t('profile.title')}>
      <Loaded query={bakeryQuery}>
        {(bakery) => (
          <Loaded query={portfolioQuery}>
            {(portfolio) => <ProfileContent bakery={bakery} portfolio={portfolio} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
