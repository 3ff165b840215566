import { displayName } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { UnblockButton } from './BlockedNotice';
import { useBlockedUsers } from './queries';
import { t } from './words';

export function BlockedUsersLink(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Ban}
      title={t('blocked.title')}
      onPress={() => navigation.navigate('BlockedUsers')}
    />
  );
}

export function BlockedUsersScreen(): ReactNode {
  return (
    <Screen fixed title={t('blocked.title')}>
      <PagedList
        query={useBlockedUsers()}
        empty={
          <EmptyState icon={Ban} title={t('blocked.empty.title')} body={t('blocked.empty.body')} />
        }
        renderItem={(user) => (
          <Card>
            <Row gap="md">
              <Avatar name={user.name} size={40} />
              <Text variant="strong" grow>
                {displayName(user.name)}
              </Text>
              <UnblockButton key={user.id} user={user} />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}
