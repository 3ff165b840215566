import type { SavedReply } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactNode } from 'react';
import { newId } from '../../../platform/ids';
import { Button, IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Stack } from '../../../ui/layout';
import { Loaded } from '../../../ui/Loaded';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useSavedReplies } from './queries';
import { t } from './words';

export function SavedRepliesButton({ onSelect }: { onSelect: (body: string) => void }): ReactNode {
  const navigation = useNavigation();
  const query = useSavedReplies();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEmpty = query.data?.length === 0;

  function openEditor(): void {
    setIsSheetOpen(false);
    if (isEmpty) navigation.navigate('SavedReply', { replyId: newId() });
    else navigation.navigate('SavedReplies');
  }

  function renderReply({ id, body }: SavedReply): ReactNode {
    const selectReply = (): void => {
      setIsSheetOpen(false);
      onSelect(body);
    };
    return (
      <Card key={id} onPress={selectReply}>
        <Text numberOfLines={3}>{body}</Text>
      </Card>
    );
  }

  return (
    <>
      <IconButton
        icon={MessageSquareText}
        color="muted"
        label={t('title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('title')}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <Button kind="secondary" label={t(isEmpty ? 'add' : 'manage')} onPress={openEditor} />
          }
        >
          <Loaded query={query}>
            {(replies) =>
              isEmpty ? (
                <Text color="muted">{t('empty.body')}</Text>
              ) : (
                <Stack gap="sm">{replies.map(renderReply)}</Stack>
              )
            }
          </Loaded>
        </Sheet>
      )}
    </>
  );
}
