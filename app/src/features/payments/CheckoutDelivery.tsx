import {
  displayName,
  formatPhone,
  formatShortPlaceName,
  type Address,
  type Order,
} from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Gift from 'lucide-react-native/icons/gift';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { describeError } from '../../platform/api';
import { useOnline } from '../../platform/connection';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceRow } from '../../ui/Choice';
import { Row, Section, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { AddressText } from '../orders/AddressText';
import { setOrderAddress, useRecentAddresses } from './queries';
import { t } from './words';

function getAddressKey(address: Address): string {
  const { building, street, landmark, locality, recipientName, recipientPhone } = address;
  const { lat, lon } = locality;
  return [building, street, landmark, lat, lon, recipientName, recipientPhone].join('\n');
}

function AddressCard({ orderId, address }: { orderId: string; address: Address }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card>
      <Row align="flex-start">
        <Stack gap="xs" grow>
          <AddressText address={address} />
          <Text color="muted">{formatPhone(address.recipientPhone)}</Text>
          {address.isSurprise && <Tag tone="accent" icon={Gift} label={t('recipient.surprise')} />}
        </Stack>
        <IconButton
          kind="secondary"
          icon={Pencil}
          label={t('address.edit')}
          onPress={() => navigation.navigate('CheckoutAddress', { orderId })}
        />
      </Row>
    </Card>
  );
}

interface AddressOptionProps {
  orderId: string;
  address: Address;
  onSelected: () => void;
}

function AddressOption({ orderId, address, onSelected }: AddressOptionProps): ReactNode {
  const isOnline = useOnline();
  const { mutate, isPending, error } = useMutation({
    mutationFn: setOrderAddress,
    onSuccess: onSelected,
  });
  return (
    <Stack gap="xs">
      <ChoiceRow
        icon={MapPin}
        label={`${address.building}, ${address.street}`}
        detail={`${formatShortPlaceName(address.locality.name)} · ${address.recipientName}`}
        selected={isPending}
        disabled={!isOnline}
        onPress={() => mutate({ id: orderId, ...address })}
      />
      {error && <Notice tone="danger" text={describeError(error)} />}
    </Stack>
  );
}

function AddressSection({ order: { id, address } }: { order: Order }): ReactNode {
  const [isChanging, setIsChanging] = useState(false);
  const currentKey = address && getAddressKey(address);
  const recentAddresses = useRecentAddresses().data?.items ?? [];
  const options = recentAddresses.filter((option) => getAddressKey(option) !== currentKey);
  const areOptionsVisible = !address || isChanging;
  return (
    <Section title={t('address.title')}>
      {address ? (
        <AddressCard orderId={id} address={address} />
      ) : (
        <Text color="muted">
          {t(options.length > 0 ? 'address.chooseRecent' : 'address.empty')}
        </Text>
      )}
      {areOptionsVisible &&
        options.map((option) => (
          <AddressOption
            key={getAddressKey(option)}
            orderId={id}
            address={option}
            onSelected={() => setIsChanging(false)}
          />
        ))}
      {!areOptionsVisible && options.length > 0 && (
        <Button
          small
          kind="quiet"
          label={t('address.showRecent')}
          onPress={() => setIsChanging(true)}
        />
      )}
    </Section>
  );
}

export function CheckoutDelivery({ order }: { order: Order }): ReactNode {
  if (!order.isCollection) return <AddressSection order={order} />;
  return (
    <Section title={t('collection.title')}>
      <Notice icon={Store} text={t('collection.body', { baker: displayName(order.baker.name) })} />
    </Section>
  );
}
