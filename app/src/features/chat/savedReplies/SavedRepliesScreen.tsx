import { describeProblem, MAX_SAVED_REPLIES, type SavedReply } from '@cake-market/contract';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { newId } from '../../../platform/ids';
import type { ScreenProps } from '../../../platform/routes';
import { ActionIconButton } from '../../../ui/ActionButton';
import { Button, IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Row, Stack } from '../../../ui/layout';
import { Loaded } from '../../../ui/Loaded';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { deleteSavedReply, useSavedReplies } from './queries';
import { t } from './words';

function ReplyCard({ reply, onEdit }: { reply: SavedReply; onEdit: () => void }): ReactNode {
  return (
    <Card>
      <Row gap="none">
        <Text numberOfLines={4} grow>
          {reply.body}
        </Text>
        <IconButton icon={Pencil} color="muted" label={t('edit')} onPress={onEdit} />
        <ActionIconButton
          icon={Trash}
          color="muted"
          label={t('delete')}
          confirmation={{
            title: t('delete.title'),
            body: t('delete.body'),
            confirmLabel: t('delete'),
            danger: true,
          }}
          action={() => deleteSavedReply({ id: reply.id })}
        />
      </Row>
    </Card>
  );
}

export function SavedRepliesScreen({ navigation }: ScreenProps<'SavedReplies'>): ReactNode {
  const query = useSavedReplies();
  const replyCount = query.data?.length ?? 0;
  const openEditor = (replyId: string): void => navigation.navigate('SavedReply', { replyId });

  function renderFooter(): ReactNode {
    if (replyCount < MAX_SAVED_REPLIES) {
      return <Button label={t('add')} needsConnection onPress={() => openEditor(newId())} />;
    }
    const params = { max: MAX_SAVED_REPLIES };
    return <Notice text={describeProblem({ code: 'saved_replies_full', params })} />;
  }

  function renderReplies(replies: SavedReply[]): ReactNode {
    if (!replies.length) {
      return (
        <EmptyState icon={MessageSquareText} title={t('empty.title')} body={t('empty.body')} />
      );
    }
    return (
      <Stack>
        {replies.map((reply) => (
          <ReplyCard key={reply.id} reply={reply} onEdit={() => openEditor(reply.id)} />
        ))}
      </Stack>
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={replyCount ? t('count', { replyCount, max: MAX_SAVED_REPLIES }) : undefined}
      footer={renderFooter()}
    >
      <Loaded query={query}>{renderReplies}</Loaded>
    </Screen>
  );
}
