import {
  describeProblem,
  displayName,
  formatCakeTitle,
  MAX_BAKERS_PER_REQUEST,
  type ComparedRequest,
} from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import { useAtom, useAtomValue } from 'jotai';
import Columns from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../platform/routes';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Loaded, Spinner } from '../../../ui/Loaded';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { space } from '../../../ui/theme';
import { messageOutbox, type MessageEntry } from '../../chat/messageOutbox';
import { getCachedConversation } from '../../chat/queries';
import { useComparedRequests } from '../queries';
import { ComparisonTable } from './ComparisonTable';
import { unavailableBakersAtom } from './unavailableBakers';
import { t } from './words';

function formatSubtitle(requests: ComparedRequest[] = []): string | undefined {
  const conversations = requests.map(({ conversation }) => conversation);
  const pendingCount = conversations.filter(
    ({ requestStatus, isClosed }) => requestStatus === 'pending' && !isClosed,
  ).length;
  if (pendingCount) return t('waiting', { count: pendingCount });
  const cake = conversations[0]?.design?.cake;
  return cake && formatCakeTitle(cake);
}

/** Links to the chat, where the rejected message can be sent again or removed. */
function FailedRequestNotice({ entry: { problem, payload } }: { entry: MessageEntry }): ReactNode {
  const navigation = useNavigation();
  if (!problem) return null;
  const { conversationId } = payload;
  const name = displayName(getCachedConversation(conversationId)?.other.name ?? null);
  return (
    <View style={styles.notice}>
      <Notice tone="danger" title={t('notSent', { name })} text={describeProblem(problem)}>
        <Button
          small
          kind="quiet"
          label={t('chatWith', { name })}
          onPress={() => navigation.navigate('Chat', { conversationId })}
        />
      </Notice>
    </View>
  );
}

function UnavailableBakerNotices({ designId }: { designId: string }): ReactNode {
  const [bakers, setBakers] = useAtom(unavailableBakersAtom);
  return bakers
    .filter((baker) => baker.designId === designId)
    .map(({ id, businessName: name, code }) => (
      <View key={id} style={styles.notice}>
        <Notice tone="danger" title={t('notSent', { name })} text={describeProblem({ code })}>
          <Button
            small
            kind="quiet"
            label={t('dismiss')}
            onPress={() => setBakers(bakers.filter((baker) => baker.id !== id))}
          />
        </Notice>
      </View>
    ));
}

export function CompareQuotesScreen({ route }: ScreenProps<'CompareQuotes'>): ReactNode {
  const { designId } = route.params;
  const query = useComparedRequests(designId);
  const unsentRequests = useAtomValue(messageOutbox.entriesAtom).filter(
    ({ payload: { content } }) => content.type === 'design' && content.designId === designId,
  );
  const isSending = unsentRequests.some(({ problem }) => !problem);

  function renderRequests(requests: ComparedRequest[]): ReactNode {
    if (requests.length) return <ComparisonTable requests={requests} />;
    if (isSending || query.isFetching) return <Spinner />;
    const body = t('empty.body', { max: MAX_BAKERS_PER_REQUEST });
    return <EmptyState icon={Columns} title={t('empty.title')} body={body} />;
  }

  return (
    <Screen fixed wide title={t('title')} subtitle={formatSubtitle(query.data)}>
      <UnavailableBakerNotices designId={designId} />
      {unsentRequests.map((entry) => (
        <FailedRequestNotice key={entry.id} entry={entry} />
      ))}
      <Loaded query={query}>{renderRequests}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
