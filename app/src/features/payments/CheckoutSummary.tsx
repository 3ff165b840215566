import {
  displayName,
  formatCakeSize,
  formatCakeTitle,
  formatWindow,
  type Order,
} from '@cake-market/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { CakePicture } from '../../ui/CakePicture';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { PictureRow } from '../../ui/PictureRow';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { PreviewDisclaimer } from '../designs/PreviewDisclaimer';
import { t } from './words';

const PICTURE_SIZE = { narrow: 112, wide: 220 };

export function CheckoutSummary({ order }: { order: Order }): ReactNode {
  const { design, baker, deliveryAt } = order;
  const pictureSize = PICTURE_SIZE[useIsWide() ? 'wide' : 'narrow'];
  return (
    <Card>
      <PictureRow picture={<CakePicture design={design} size={pictureSize} />}>
        <Stack gap="xs">
          {design && <Text variant="heading">{formatCakeTitle(design.cake)}</Text>}
          {design && <Text variant="small">{formatCakeSize(design.cake)}</Text>}
          <Text variant="small" color="muted" numberOfLines={2}>
            {t('fromBaker', { baker: displayName(baker.name) })}
          </Text>
          <Row gap="xs">
            <Icon glyph={CalendarClock} size={16} color="accent" />
            <Text variant="label">{formatWindow(deliveryAt)}</Text>
          </Row>
        </Stack>
      </PictureRow>
      {design?.cake.message ? (
        <Text variant="small">{t('cakeMessage', { message: design.cake.message })}</Text>
      ) : null}
      {design?.preview && <PreviewDisclaimer />}
    </Card>
  );
}
