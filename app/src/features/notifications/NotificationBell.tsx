import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { CountBadge } from '../../ui/CountBadge';
import { useUnreadNotifications } from './queries';
import { t } from './words';

export function NotificationBell(): ReactNode {
  const navigation = useNavigation();
  const count = useUnreadNotifications().data?.count;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={count ? t('bellWithUnread', { count }) : t('bell')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, right: 2, pointerEvents: 'none' },
});
