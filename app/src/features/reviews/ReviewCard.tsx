import { displayName, formatDate, type Review } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { EnlargeablePhoto } from '../../ui/EnlargeablePhoto';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { ReviewMenu } from '../support/ContentMenus';
import { ReplyButton } from './ReplyButton';
import { Stars } from './Stars';
import { t } from './words';

export function ReviewCard({
  review,
  canReply,
  isOwn,
}: {
  review: Review;
  canReply?: boolean;
  isOwn?: boolean;
}): ReactNode {
  const styles = useStyles();
  const name = displayName(review.authorName);
  if (review.isHidden) return <Notice text={t('hidden')} />;
  return (
    <Card>
      <Row gap="md">
        <Avatar name={review.authorName} size={40} />
        <Stack gap="none" grow>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Row wrap>
            <Stars rating={review.rating} />
            <Text variant="small" color="muted">
              {formatDate(review.createdAt)}
            </Text>
          </Row>
        </Stack>
        <ReviewMenu review={review} isOwn={isOwn} />
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
      {review.photo && (
        <EnlargeablePhoto
          photos={[{ image: review.photo }]}
          label={t('openPhoto', { name })}
          style={styles.photo}
        />
      )}
      {review.reply ? (
        <Stack gap="xs" style={styles.reply}>
          <Text variant="caption" color="muted">
            {t('reply.heading')}
          </Text>
          <Text variant="small">{review.reply}</Text>
        </Stack>
      ) : null}
      {/* The key resets the draft reply when FlashList recycles this card. */}
      {canReply && review.reply === null && <ReplyButton key={review.id} review={review} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { width: 112, height: 112, borderRadius: radius.md },
  reply: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.sunken },
}));
