import {
  countCharacters,
  describeProblem,
  MAX_MESSAGE_LENGTH,
  type Conversation,
} from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { useUser } from '../../platform/currentUser';
import { pickPhotos, useCanPickPhotos } from '../../platform/photos';
import { IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { useIsWide } from '../../ui/theme';
import { useComposerDraft } from './composerDrafts';
import { enqueueMessage } from './messageOutbox';
import { PillInput } from './PillInput';
import { SavedRepliesButton } from './savedReplies/SavedRepliesButton';
import { t } from './words';

const MAX_PHOTOS_PER_SELECTION = 5;

/** Only browsers report `shiftKey`, so Enter on a phone always inserts a line break. */
function isSendShortcut(event: {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
}): boolean {
  return event.key === 'Enter' && event.shiftKey === false && !event.isComposing;
}

interface AttachmentButtonsProps {
  conversation: Conversation;
  hasDraft: boolean;
  onSelectReply: (body: string) => void;
}

function AttachmentButtons({
  conversation,
  hasDraft,
  onSelectReply,
}: AttachmentButtonsProps): ReactNode {
  const navigation = useNavigation();
  const { role } = useUser();
  const canPickPhotos = useCanPickPhotos();
  const { id: conversationId, other } = conversation;

  async function sendPhotos(): Promise<void> {
    const photos = await pickPhotos(MAX_PHOTOS_PER_SELECTION);
    for (const image of photos) enqueueMessage(conversationId, { type: 'image', image });
  }

  return (
    <>
      {role === 'customer' && !hasDraft && (
        <IconButton
          icon={Cake}
          color="muted"
          label={t('share.title')}
          onPress={() => navigation.navigate('ShareDesign', { bakerId: other.id, conversationId })}
        />
      )}
      {role === 'baker' && <SavedRepliesButton onSelect={onSelectReply} />}
      {canPickPhotos && (
        <IconButton
          icon={ImagePlus}
          color="muted"
          label={t('composer.addPhotos')}
          onPress={sendPhotos}
        />
      )}
    </>
  );
}

export function Composer({ conversation }: { conversation: Conversation }): ReactNode {
  const isWide = useIsWide();
  const [draft, setDraft] = useComposerDraft(conversation.id);
  const body = draft.trim();
  const isTooLong = countCharacters(body) > MAX_MESSAGE_LENGTH;
  const canSend = body !== '' && !isTooLong;

  function sendText(): void {
    enqueueMessage(conversation.id, { type: 'text', body });
    setDraft(undefined);
  }

  function appendReply(reply: string): void {
    setDraft(body ? `${body} ${reply}` : reply);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isWide || !isSendShortcut(event.nativeEvent)) return;
    event.preventDefault();
    if (canSend) sendText();
  }

  return (
    <Stack gap="sm">
      {isTooLong && (
        <Notice
          tone="danger"
          text={describeProblem({ code: 'too_long', params: { max: MAX_MESSAGE_LENGTH } })}
        />
      )}
      <Row align="flex-end">
        <PillInput
          multiline
          label={t('composer.label')}
          value={draft}
          onChangeText={setDraft}
          onKeyPress={handleKeyPress}
          trailing={
            <AttachmentButtons
              conversation={conversation}
              hasDraft={draft !== ''}
              onSelectReply={appendReply}
            />
          }
        />
        <IconButton
          kind="primary"
          icon={SendHorizontal}
          label={t('composer.send')}
          disabled={!canSend}
          onPress={sendText}
        />
      </Row>
    </Stack>
  );
}
