import { displayName, formatShortPlaceName, type Order } from '@cake-market/contract';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { Card } from '../../ui/Card';
import { Row, Section } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { DirectionsButton } from '../places/DirectionsButton';
import { AddressText } from './AddressText';
import { CallButton } from './CallButton';
import { t } from './words';

interface DetailsProps {
  order: Order;
  isBaker: boolean;
}

function CollectionDetails({ order: { pickup }, isBaker }: DetailsProps): ReactNode {
  if (isBaker) return <Text>{t('collection.baker')}</Text>;
  if (!pickup) return <Text color="muted">{t('collection.customer')}</Text>;
  return (
    <>
      <Text selectable>{pickup.address}</Text>
      <DirectionsButton small label={t('directions')} destination={pickup} />
    </>
  );
}

function DeliveryDetails({ order, isBaker }: DetailsProps): ReactNode {
  const { address, localityName, rider } = order;
  if (!address) {
    return (
      <>
        {localityName && <Text variant="strong">{formatShortPlaceName(localityName)}</Text>}
        <Text color="muted">{t(isBaker ? 'address.afterPayment' : 'address.atCheckout')}</Text>
      </>
    );
  }
  return (
    <>
      <AddressText address={address} />
      {address.isSurprise && <Tag icon={Gift} tone="accent" label={t('address.surprise')} />}
      {!isBaker && rider && (
        <Text color="muted">{t('address.rider', { name: displayName(rider.name) })}</Text>
      )}
      {isBaker && order.isOpen && (
        <Row wrap>
          <DirectionsButton small label={t('directions')} destination={address.locality} />
          {!address.isSurprise && (
            <CallButton phone={address.recipientPhone} label={t('callRecipient')} small />
          )}
        </Row>
      )}
    </>
  );
}

export function DeliverySection({ order }: { order: Order }): ReactNode {
  const isBaker = useUser().role === 'baker';
  if (!order.isOpen && order.status !== 'delivered') return null;
  const Details = order.isCollection ? CollectionDetails : DeliveryDetails;
  return (
    <Section title={t(order.isCollection ? 'section.collection' : 'section.delivery')}>
      <Card>
        <Details order={order} isBaker={isBaker} />
      </Card>
    </Section>
  );
}
