import { publicAudience, type AppFeature } from '../../platform/routes';
import { ReviewsScreen } from './ReviewsScreen';

declare module '../../platform/routes' {
  interface Routes {
    Reviews: { bakerId: string };
  }
}

export const reviews: AppFeature = {
  screens: {
    Reviews: {
      path: 'bakers/:bakerId/reviews',
      audience: publicAudience,
      component: ReviewsScreen,
    },
  },
};
