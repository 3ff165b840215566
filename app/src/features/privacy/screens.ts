import { roles } from '@cake-market/contract';
import type { AppFeature } from '../../platform/routes';
import { PrivacyScreen } from './PrivacyScreen';

declare module '../../platform/routes' {
  interface Routes {
    Privacy: undefined;
  }
}

export const privacy: AppFeature = {
  screens: { Privacy: { path: 'account/data', audience: roles, component: PrivacyScreen } },
};
