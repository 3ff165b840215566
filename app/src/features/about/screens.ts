import { publicAudience, type AppFeature } from '../../platform/routes';
import { AboutScreen } from './AboutScreen';

declare module '../../platform/routes' {
  interface Routes {
    About: undefined;
  }
}

export const about: AppFeature = {
  screens: { About: { path: 'about', audience: publicAudience, component: AboutScreen } },
};
