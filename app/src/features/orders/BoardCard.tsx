import {
  displayName,
  formatCakeSize,
  formatShortPlaceName,
  type OrderSummary,
} from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { CakePicture } from '../../ui/CakePicture';
import { Card } from '../../ui/Card';
import { IconLabel } from '../../ui/IconLabel';
import { Stack } from '../../ui/layout';
import { PictureRow } from '../../ui/PictureRow';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DietaryTags } from '../designs/DietaryTags';
import { AdvanceButton, getAdvanceStatus } from './AdvanceButton';
import { OpenChangeTag } from './changes/OpenChangeTag';
import { getDisplayStatus } from './displayStatus';
import { formatOrderTitle } from './formatOrderTitle';
import { isAwaitingRider } from './isAwaitingRider';
import { OrderStatusTag } from './OrderStatusTag';
import { useUrgency } from './urgency';
import { UrgencyTag } from './UrgencyTag';
import { WindowHeading } from './WindowHeading';
import { t } from './words';

function DeliverySummary({ order }: { order: OrderSummary }): ReactNode {
  const { isCollection, localityName, rider, actions } = order;
  if (isCollection) return <IconLabel icon={Store} label={t('card.collection')} />;
  return (
    <>
      {localityName && (
        <IconLabel icon={MapPin} label={formatShortPlaceName(localityName)} numberOfLines={1} />
      )}
      {rider && <IconLabel icon={Bike} label={displayName(rider.name)} numberOfLines={1} />}
      {!rider && actions.includes('assign') && <IconLabel icon={Bike} label={t('card.noRider')} />}
    </>
  );
}

interface BoardCardProps {
  order: OrderSummary;
  /** Replaces the status tag, in a list that mixes statuses. */
  statusRow?: ReactNode;
}

export function BoardCard({ order, statusRow }: BoardCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const urgency = useUrgency(order);
  const { number, design, customer } = order;
  const buttonKind = urgency ? 'primary' : 'secondary';
  const openOrder = (): void => navigation.navigate('Order', { orderId: order.id });
  return (
    <Card flush testID={`order-${number}`} style={[styles.card, urgency && styles[urgency]]}>
      <Touchable style={styles.body} onPress={openOrder}>
        <OpenChangeTag order={order} />
        <PictureRow picture={<CakePicture design={design} size={80} />}>
          <UrgencyTag order={order} />
          {!statusRow && getDisplayStatus(order) !== order.status && (
            <OrderStatusTag order={order} />
          )}
          <WindowHeading deliveryAt={order.deliveryAt} />
          <Text variant="label">{formatOrderTitle(order)}</Text>
          {design && !statusRow && (
            <Text variant="small" color="muted">
              {formatCakeSize(design.cake)}
            </Text>
          )}
        </PictureRow>
        {statusRow}
        {design?.cake.message ? (
          <Text variant="strong">{t('card.message', { message: design.cake.message })}</Text>
        ) : null}
        {design && <DietaryTags cake={design.cake} />}
        <Stack gap="xs">
          <IconLabel
            icon={UserRound}
            label={t('card.reference', { number, name: displayName(customer.name) })}
            numberOfLines={1}
          />
          <DeliverySummary order={order} />
        </Stack>
      </Touchable>
      {getAdvanceStatus(order) && (
        <View style={styles.footer}>
          <AdvanceButton order={order} kind={buttonKind} small />
        </View>
      )}
      {isAwaitingRider(order) && (
        <View style={styles.footer}>
          <Button label={t('card.assignRider')} kind={buttonKind} small onPress={openOrder} />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexGrow: 1 },
  body: { flexGrow: 1, gap: space.sm, padding: space.md },
  footer: { paddingHorizontal: space.md, paddingBottom: space.md },
  late: { borderColor: colors.danger },
  due_soon: { borderColor: colors.warning },
}));
