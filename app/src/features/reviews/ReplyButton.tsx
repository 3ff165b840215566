import {
  displayName,
  MAX_REVIEW_LENGTH,
  reviewEndpoints,
  type Review,
} from '@cake-market/contract';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Form';
import { FormSheet, useSheetForm } from '../../ui/FormSheet';
import { Row } from '../../ui/layout';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { replyToReview } from './queries';
import { t } from './words';

export function ReplyButton({ review }: { review: Review }): ReactNode {
  const form = useSheetForm(reviewEndpoints.replyToReview.input, { reply: '' }, ({ reply }) =>
    replyToReview({ id: review.id, reply }),
  );
  useLeaveGuard(form);
  return (
    <Row>
      <Button
        small
        kind="secondary"
        icon={Reply}
        label={t('reply.open')}
        onPress={form.openSheet}
      />
      <FormSheet
        form={form}
        title={t('reply.title', { name: displayName(review.authorName) })}
        submitButton={{ label: t('reply.submit') }}
      >
        <Field
          form={form}
          name="reply"
          label={t('reply.label')}
          hint={t('reply.hint')}
          limit={MAX_REVIEW_LENGTH}
          multiline
        />
      </FormSheet>
    </Row>
  );
}
