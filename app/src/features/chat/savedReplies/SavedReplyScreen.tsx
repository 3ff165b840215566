import { MAX_SAVED_REPLY_LENGTH, NewSavedReply, type SavedReply } from '@cake-market/contract';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../platform/routes';
import { Field, FormScreen } from '../../../ui/Form';
import { FormLoader } from '../../../ui/FormLoader';
import { useForm } from '../../../ui/useForm';
import { setSavedReply, useSavedReplies } from './queries';
import { t } from './words';

function ReplyForm({ reply, onSaved }: { reply: SavedReply; onSaved: () => void }): ReactNode {
  const form = useForm(NewSavedReply, { body: reply.body }, async ({ body }) => {
    await setSavedReply({ id: reply.id, body });
    onSaved();
  });
  return (
    <FormScreen form={form} title={t(reply.body ? 'edit' : 'add')} submitLabel={t('form.submit')}>
      <Field
        form={form}
        name="body"
        label={t('form.body')}
        placeholder={t('form.placeholder')}
        limit={MAX_SAVED_REPLY_LENGTH}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}

/** Edits the reply with id `replyId`, or creates it if it does not exist. */
export function SavedReplyScreen({ navigation, route }: ScreenProps<'SavedReply'>): ReactNode {
  const { replyId } = route.params;
  return (
    <FormLoader title={t('title')} query={useSavedReplies()}>
      {(replies) => (
        <ReplyForm
          reply={replies.find(({ id }) => id === replyId) ?? { id: replyId, body: '' }}
          onSaved={() => navigation.goBack()}
        />
      )}
    </FormLoader>
  );
}
