import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import type { MapCanvasProps } from './mapTypes';
import { t } from './words';

type MapFrameProps = PropsWithChildren<Pick<MapCanvasProps, 'height' | 'caption'>>;

export function MapFrame({ height, caption, children }: MapFrameProps): ReactNode {
  return (
    <Stack gap="xs">
      <Card flush style={{ height }}>
        {children}
      </Card>
      {caption ? (
        <Text variant="small" color="muted">
          {caption}
        </Text>
      ) : null}
    </Stack>
  );
}

export function MapUnavailable(): ReactNode {
  return <Notice icon={MapPinOff} text={t('map.unavailable')} />;
}
