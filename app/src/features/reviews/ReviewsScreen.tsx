import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useOptionalUser } from '../../platform/currentUser';
import type { ScreenProps } from '../../platform/routes';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { useBaker } from '../bakers/queries';
import { useReviews } from './queries';
import { ReviewCard } from './ReviewCard';
import { RatingSummary } from './Stars';
import { t } from './words';

export function ReviewsScreen({ route }: ScreenProps<'Reviews'>): ReactNode {
  const { bakerId } = route.params;
  const isOwner = useOptionalUser()?.id === bakerId;
  const { data: baker } = useBaker(bakerId);
  const query = useReviews(bakerId);
  return (
    <Screen fixed title={t('title')} subtitle={baker?.businessName}>
      <PagedList
        query={query}
        header={baker?.ratingCount ? <RatingSummary baker={baker} /> : undefined}
        renderItem={(review) => <ReviewCard review={review} canReply={isOwner} />}
        empty={<EmptyState icon={Star} title={t('empty.title')} body={t('empty.body')} />}
      />
    </Screen>
  );
}
