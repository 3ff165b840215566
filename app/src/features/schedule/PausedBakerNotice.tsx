import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { t } from './words';

export function PausedBakerNotice(): ReactNode {
  return <Notice tone="warning" text={t('profile.paused')} />;
}
