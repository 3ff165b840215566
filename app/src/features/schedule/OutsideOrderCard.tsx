import { blankCake, type OutsideOrder } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CakePicture } from '../../ui/CakePicture';
import { Card } from '../../ui/Card';
import { IconLabel } from '../../ui/IconLabel';
import { Row } from '../../ui/layout';
import { PictureRow } from '../../ui/PictureRow';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { DietaryTags } from '../designs/DietaryTags';
import { WindowHeading } from '../orders/WindowHeading';
import { t as orderWords } from '../orders/words';
import { VegMarkTag } from '../quotes/foodSafety/VegSymbol';
import { formatSizeAndWeight } from './format';
import { cacheOutsideOrder } from './queries';
import { t } from './words';

export function OutsideOrderCard({ order }: { order: OutsideOrder }): ReactNode {
  const navigation = useNavigation();
  const { image, flavor, message } = order;
  const cake = { ...blankCake, ...order };

  function openEditor(): void {
    cacheOutsideOrder(order);
    navigation.navigate('EditOutsideOrder', { id: order.id });
  }

  return (
    <Card flush style={styles.card} onPress={openEditor}>
      <PictureRow picture={<CakePicture design={image && { cake, preview: image }} size={80} />}>
        <WindowHeading deliveryAt={order.deliveryAt} />
        {flavor ? <Text variant="label">{flavor}</Text> : null}
      </PictureRow>
      <Row wrap>
        <Tag icon={NotebookPen} label={t('outside.title')} />
        {order.vegMark && <VegMarkTag vegMark={order.vegMark} />}
        <Text variant="label">{formatSizeAndWeight(cake, order.weightKg)}</Text>
      </Row>
      {message ? <Text variant="strong">{orderWords('card.message', { message })}</Text> : null}
      <DietaryTags cake={cake} />
      <IconLabel icon={UserRound} label={order.customerName} numberOfLines={1} />
      {order.notes ? (
        <Text variant="small" color="muted">
          {order.notes}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: space.sm, padding: space.md } });
