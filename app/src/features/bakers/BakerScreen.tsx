import { formatShortPlaceName, getDistanceKm, type Baker } from '@cake-market/contract';
import { useAtomValue } from 'jotai';
import Bike from 'lucide-react-native/icons/bike';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useOptionalUser } from '../../platform/currentUser';
import type { ScreenProps } from '../../platform/routes';
import { IconLabel } from '../../ui/IconLabel';
import { Columns, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { DietaryTags } from '../designs/DietaryTags';
import { RecentReviews } from '../reviews/RecentReviews';
import { RatingSummary } from '../reviews/Stars';
import { AvailabilitySection } from '../schedule/AvailabilitySection';
import { PausedBakerNotice } from '../schedule/PausedBakerNotice';
import { BakerMenu } from '../support/UserMenus';
import { deliverToAtom } from './deliverTo';
import { formatLocality } from './format';
import { PortfolioCover, PortfolioGallery } from './portfolio/PortfolioGallery';
import { PriceList } from './PriceList';
import { useBaker } from './queries';
import { StartOrderButton } from './StartOrderButton';
import { t } from './words';

function BakerOverview({ baker }: { baker: Baker }): ReactNode {
  const isWide = useIsWide();
  const deliverTo = useAtomValue(deliverToAtom);
  const distanceKm = deliverTo ? getDistanceKm(deliverTo, baker.locality) : undefined;
  const isOutOfRange = distanceKm !== undefined && distanceKm > baker.radiusKm;
  return (
    <Stack>
      <Stack gap="xs">
        <Text variant={isWide ? 'display' : 'title'} role="heading" aria-level={2}>
          {baker.businessName}
        </Text>
        <RatingSummary baker={baker} />
      </Stack>
      {!baker.takesNewBusiness && <Notice tone="warning" text={t('baker.closed')} />}
      {baker.takesNewBusiness && baker.isPaused && <PausedBakerNotice />}
      {deliverTo && isOutOfRange && (
        <Notice
          tone="warning"
          text={t('baker.outOfRange', { place: formatShortPlaceName(deliverTo.name) })}
        />
      )}
      {baker.bio ? <Text>{baker.bio}</Text> : null}
      <DietaryTags cake={{ dietary: baker.dietarySupport, allergens: [] }} />
      <Stack gap="sm">
        <IconLabel gap="sm" icon={MapPin} label={formatLocality(baker.locality, distanceKm)} />
        <IconLabel gap="sm" icon={Bike} label={t('deliveryRadius', { radius: baker.radiusKm })} />
        <IconLabel
          gap="sm"
          icon={FileText}
          label={
            baker.fssaiNumber ? t('fssai.number', { number: baker.fssaiNumber }) : t('fssai.none')
          }
        />
      </Stack>
    </Stack>
  );
}

/** Also rendered for visitors, through the shop link. */
export function BakerProfile({ bakerId }: { bakerId: string }): ReactNode {
  const user = useOptionalUser();
  const query = useBaker(bakerId);
  const canOrder = (!user || user.role === 'customer') && query.data?.takesNewBusiness;
  return (
    <Screen
      wide
      title={t(user?.id === bakerId ? 'baker.previewTitle' : 'baker.title')}
      actions={query.data && <BakerMenu baker={query.data} />}
      footer={canOrder && query.data && <StartOrderButton baker={query.data} />}
    >
      <Loaded query={query}>
        {(baker) => (
          <>
            <Columns
              gap="lg"
              start={<PortfolioCover baker={baker} />}
              end={<BakerOverview baker={baker} />}
            />
            <PriceList basePrices={baker.basePrices} />
            <PortfolioGallery baker={baker} />
            {baker.takesNewBusiness && !baker.isPaused ? (
              <Columns
                start={<AvailabilitySection baker={baker} />}
                end={<RecentReviews bakerId={bakerId} />}
              />
            ) : (
              <RecentReviews bakerId={bakerId} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function BakerScreen({ route }: ScreenProps<'Baker'>): ReactNode {
  return <BakerProfile bakerId={route.params.bakerId} />;
}
