import type { AppFeature } from '../../platform/routes';
import { BuilderScreen } from './builder/BuilderScreen';
import { DesignsScreen } from './DesignsScreen';

declare module '../../platform/routes' {
  interface Routes {
    Builder: { designId: string; step?: string; bakerId?: string };
  }
}

export const designs: AppFeature = {
  screens: {
    Builder: { path: 'designs/:designId', audience: ['customer'], component: BuilderScreen },
  },
  tabs: { Design: { component: DesignsScreen } },
};
