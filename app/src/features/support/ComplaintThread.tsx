import {
  displayName,
  formatMoment,
  formatRupees,
  type Complaint,
  type ComplaintEntry,
  type Order,
} from '@cake-market/contract';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useUser } from '../../platform/currentUser';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { ComplaintPhotos } from './ComplaintPhotos';
import { t } from './words';

export function ComplaintStatusTag({ status }: Pick<Complaint, 'status'>): ReactNode {
  return <Tag label={t(`status.${status}`)} tone={status === 'open' ? 'warning' : 'success'} />;
}

function EntryCard({ entry, order }: { entry: ComplaintEntry; order: Order }): ReactNode {
  const { role } = useUser();
  const { author, body, photos, createdAt } = entry;
  const authorName = author === 'operator' ? t('entry.operator') : displayName(order[author].name);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="label" color={author === 'operator' ? 'accent' : 'text'}>
          {author === role ? t('entry.you') : authorName}
        </Text>
        <Text variant="caption" color="muted">
          {formatMoment(createdAt)}
        </Text>
      </Row>
      {body ? <Text selectable>{body}</Text> : <Text color="muted">{t('entry.erased')}</Text>}
      <ComplaintPhotos photos={photos} />
    </Card>
  );
}

export function ComplaintThread({
  complaint,
  order,
}: {
  complaint: Complaint;
  order: Order;
}): ReactNode {
  const isBaker = useUser().role === 'baker';
  const { number, category, status, refundedMinor, entries } = complaint;
  return (
    <Stack>
      <Stack gap="xs">
        <Row>
          <Text variant="label" color="muted" grow>
            {t('complaint.number', { number })}
          </Text>
          <ComplaintStatusTag status={status} />
        </Row>
        <Text variant="title" role="heading" aria-level={2}>
          {t(`category.${category}`)}
        </Text>
      </Stack>
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} order={order} />
      ))}
      {refundedMinor > 0 && (
        <Notice
          tone="success"
          icon={Undo}
          title={t('complaint.refunded', { amount: formatRupees(refundedMinor) })}
          text={t('complaint.refunded.help')}
        />
      )}
      {status === 'open' && (
        <Notice text={t(isBaker ? 'complaint.next.baker' : 'complaint.next.customer')} />
      )}
    </Stack>
  );
}
