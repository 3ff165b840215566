import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Text } from '../../ui/Text';
import { useReviews } from './queries';
import { ReviewCard } from './ReviewCard';
import { t } from './words';

const RECENT_REVIEW_COUNT = 3;

export function RecentReviews({ bakerId }: { bakerId: string }): ReactNode {
  const navigation = useNavigation();
  const query = useReviews(bakerId);
  const hasMore = (query.data?.length ?? 0) > RECENT_REVIEW_COUNT;
  const openReviews = (): void => navigation.navigate('Reviews', { bakerId });
  return (
    <Section
      title={t('title')}
      action={hasMore && <Button small kind="quiet" label={t('seeAll')} onPress={openReviews} />}
    >
      <Loaded query={query}>
        {(reviews) =>
          reviews.length ? (
            reviews
              .slice(0, RECENT_REVIEW_COUNT)
              .map((review) => <ReviewCard key={review.id} review={review} />)
          ) : (
            <Text color="muted">{t('empty.title')}</Text>
          )
        }
      </Loaded>
    </Section>
  );
}
