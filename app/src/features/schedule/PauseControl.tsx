import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { ActionButton } from '../../ui/ActionButton';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useBakery } from '../bakers/queries';
import { setBakeryPaused } from './queries';
import { t } from './words';

export function PauseControl(): ReactNode {
  const { data: bakery } = useBakery();
  if (!bakery) return null;

  const toggleButton = (
    <ActionButton
      small
      needsConnection
      kind="secondary"
      label={t(bakery.isPaused ? 'pause.resume' : 'pause.pause')}
      action={() => setBakeryPaused({ isPaused: !bakery.isPaused })}
    />
  );
  if (bakery.isPaused) {
    return (
      <Notice
        tone="warning"
        icon={CirclePause}
        title={t('pause.paused.title')}
        text={t('pause.paused.detail')}
      >
        {toggleButton}
      </Notice>
    );
  }
  return (
    <Card flush>
      <ListRow
        title={t('pause.active.title')}
        detail={t('pause.active.detail')}
        trailing={toggleButton}
      />
    </Card>
  );
}
