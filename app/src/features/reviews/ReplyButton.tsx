import {
  displayName,
  MAX_REVIEW_LENGTH,
  reviewEndpoints,
  type Review,
} from '@cake-market/contract';
import Reply from 'lucide-react-native/icons/reply';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Field, SubmitButton } from '../../ui/Form';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { useForm } from '../../ui/useForm';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { replyToReview } from './queries';
import { t } from './words';

export function ReplyButton({ review }: { review: Review }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  // The form state is outside the sheet, so that closing the sheet keeps the text.
  const form = useForm(reviewEndpoints.replyToReview.input, { reply: '' }, async ({ reply }) => {
    await replyToReview({ id: review.id, reply });
    setIsOpen(false);
  });
  useLeaveGuard(form);
  return (
    <Row>
      <Button
        small
        kind="secondary"
        icon={Reply}
        label={t('reply.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('reply.title', { name: displayName(review.authorName) })}
          onClose={() => setIsOpen(false)}
          footer={<SubmitButton form={form} label={t('reply.submit')} />}
        >
          <Field
            form={form}
            name="reply"
            label={t('reply.label')}
            hint={t('reply.hint')}
            limit={MAX_REVIEW_LENGTH}
            multiline
          />
        </Sheet>
      )}
    </Row>
  );
}
