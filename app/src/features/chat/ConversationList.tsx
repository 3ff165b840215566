import { MAX_CHAT_SEARCH_LENGTH } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '../../platform/currentUser';
import { useDebouncedValue } from '../../platform/useDebouncedValue';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { space } from '../../ui/theme';
import { ConversationRow } from './ConversationRow';
import { PillInput } from './PillInput';
import { useConversations } from './queries';
import { t } from './words';

const SEARCH_DEBOUNCE_MS = 250;

function EmptyList({ isFiltered }: { isFiltered: boolean }): ReactNode {
  const navigation = useNavigation();
  const { role } = useUser();
  if (isFiltered) {
    return (
      <EmptyState icon={Search} title={t('search.empty.title')} body={t('search.empty.body')} />
    );
  }
  if (role === 'baker') {
    return (
      <EmptyState icon={Inbox} title={t('baker.empty.title')} body={t('baker.empty.body')}>
        <Button label={t('baker.empty.action')} onPress={() => navigation.navigate('ShopLink')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={MessageCircle}
      title={t('customer.empty.title')}
      body={t('customer.empty.body')}
    >
      <Button
        label={t('findBaker')}
        onPress={() => navigation.navigate('Home', { screen: 'Bakers' })}
      />
    </EmptyState>
  );
}

interface ConversationListProps {
  selectedId?: string;
  onSelect: (conversationId: string) => void;
}

export function ConversationList({ selectedId, onSelect }: ConversationListProps): ReactNode {
  const { role } = useUser();
  const [searchInput, setSearchInput] = useState('');
  const search = useDebouncedValue(searchInput.trim(), SEARCH_DEBOUNCE_MS);
  const query = useConversations(search);
  const isInboxEmpty = searchInput === '' && search === '' && query.data?.length === 0;
  return (
    <Stack gap="xs" grow>
      {role === 'baker' && !isInboxEmpty && (
        <Row style={styles.search}>
          <PillInput
            label={t('search')}
            value={searchInput}
            onChangeText={setSearchInput}
            maxLength={MAX_CHAT_SEARCH_LENGTH}
            autoCorrect={false}
            enterKeyHint="search"
            trailing={
              searchInput !== '' && (
                <IconButton
                  icon={X}
                  color="muted"
                  label={t('search.clear')}
                  onPress={() => setSearchInput('')}
                />
              )
            }
          />
        </Row>
      )}
      <PagedList
        query={query}
        empty={<EmptyList isFiltered={search !== ''} />}
        renderItem={(conversation) => (
          <ConversationRow
            conversation={conversation}
            isSelected={conversation.id === selectedId}
            onPress={() => onSelect(conversation.id)}
          />
        )}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg } });
