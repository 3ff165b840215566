import { useAtomValue } from 'jotai';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useOnline } from '../platform/connection';
import { userAtom } from '../platform/currentUser';
import { connectLive, pollingAtom } from '../platform/live';
import { probeServer } from '../platform/reconnect';
import { useIsOnScreen } from '../platform/useIsOnScreen';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { space, useColors } from './theme';
import { t } from './words';

export function ConnectionBanner(): ReactNode {
  const { warningSoft } = useColors();
  const online = useOnline();
  const polling = useAtomValue(pollingAtom);
  const user = useAtomValue(userAtom);
  const onScreen = useIsOnScreen();
  if (!user || !onScreen || (online && !polling)) return null;
  return (
    <Row role="status" style={{ backgroundColor: warningSoft, paddingLeft: space.lg }}>
      <Icon glyph={online ? RefreshCw : WifiOff} size={18} color="warning" />
      <Text variant="small" color="warning" grow>
        {t(online ? 'polling' : 'offline')}
      </Text>
      <Button kind="quiet" small label={t('retry')} onPress={online ? connectLive : probeServer} />
    </Row>
  );
}
