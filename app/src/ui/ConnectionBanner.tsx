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
import { radius, space, themedStyles } from './theme';
import { t } from './words';

export function ConnectionBanner(): ReactNode {
  const styles = useStyles();
  const online = useOnline();
  const polling = useAtomValue(pollingAtom);
  const user = useAtomValue(userAtom);
  const onScreen = useIsOnScreen();
  if (!user || !onScreen || (online && !polling)) return null;
  return (
    <Row role="status" style={styles.banner}>
      <Icon glyph={online ? RefreshCw : WifiOff} size={18} color="warning" />
      <Text variant="small" color="warning" grow>
        {t(online ? 'polling' : 'offline')}
      </Text>
      <Button kind="quiet" small label={t('retry')} onPress={online ? connectLive : probeServer} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.warningSoft,
  },
}));
