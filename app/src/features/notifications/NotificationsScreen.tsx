import { describeNotice, formatMoment, notices, type Notification } from '@cake-market/contract';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../platform/routes';
import { ActionIconButton } from '../../ui/ActionButton';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radius, themedStyles } from '../../ui/theme';
import { groupIcons } from './groupIcons';
import { markNotificationsRead, useNotifications, useUnreadNotifications } from './queries';
import { useOpenNotification } from './useOpenNotification';
import { t } from './words';

function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const styles = useStyles();
  const openNotification = useOpenNotification();
  // A newer server can send a kind that this build does not know.
  const group = notices[notification.kind]?.[0] ?? 'orders';
  const text = describeNotice(notification);
  const isUnread = !notification.readAt;
  return (
    <Card
      aria-label={isUnread ? t('unreadItem', { text }) : undefined}
      onPress={() => openNotification(notification)}
    >
      <Row gap="md">
        <Icon glyph={groupIcons[group]} size={24} color={isUnread ? 'accent' : 'muted'} />
        <Stack gap="none" grow>
          <Text variant={isUnread ? 'strong' : 'body'}>{text}</Text>
          <Text variant="small" color="muted">
            {formatMoment(notification.createdAt)}
          </Text>
        </Stack>
        {isUnread && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

function MarkAllReadButton(): ReactNode {
  const unreadCount = useUnreadNotifications().data?.count;
  if (!unreadCount) return null;
  return (
    <ActionIconButton
      icon={CheckCheck}
      label={t('markAllRead')}
      action={() => markNotificationsRead({})}
    />
  );
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const notifications = useNotifications();
  return (
    <Screen
      title={t('title')}
      fixed
      actions={
        <>
          <MarkAllReadButton />
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </>
      }
    >
      <PagedList
        query={notifications}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={<EmptyState icon={Bell} title={t('empty.title')} body={t('empty.body')} />}
      />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  unreadDot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.accent },
}));
