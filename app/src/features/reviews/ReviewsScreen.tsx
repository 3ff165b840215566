import type { Baker } from '@cake-market/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useOptionalUser } from '../../platform/currentUser';
import type { ScreenProps } from '../../platform/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useBaker } from '../bakers/queries';
import { useReviews } from './queries';
import { ReviewCard } from './ReviewCard';
import { t } from './words';

function RatingHeader({ baker: { ratingAvg, ratingCount } }: { baker: Baker }): ReactNode {
  const rating = ratingAvg?.toFixed(1) ?? '';
  return (
    <Row wrap gap="md">
      <Row accessible role="img" aria-label={t('averageRating', { rating })}>
        <Icon filled glyph={Star} size={28} color="accent" />
        <Text variant="display">{rating}</Text>
      </Row>
      <Text color="muted">{t('reviewCount', { count: ratingCount })}</Text>
    </Row>
  );
}

export function ReviewsScreen({ route }: ScreenProps<'Reviews'>): ReactNode {
  const { bakerId } = route.params;
  const isOwner = useOptionalUser()?.id === bakerId;
  const { data: baker } = useBaker(bakerId);
  const query = useReviews(bakerId);
  return (
    <Screen fixed title={t('title')} subtitle={baker?.businessName}>
      <PagedList
        query={query}
        header={baker?.ratingCount ? <RatingHeader baker={baker} /> : undefined}
        renderItem={(review) => <ReviewCard review={review} canReply={isOwner} />}
        empty={<EmptyState icon={Star} title={t('empty.title')} body={t('empty.body')} />}
      />
    </Screen>
  );
}
