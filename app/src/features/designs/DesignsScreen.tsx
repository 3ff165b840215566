import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import type { PagedQuery } from '../../platform/queries';
import { useIsOnScreen } from '../../platform/useIsOnScreen';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Section, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { DesignCard } from './DesignCard';
import type { DesignView } from './designView';
import { useDesigns } from './queries';
import { StarterList } from './StarterList';
import { useStartDesign } from './useStartDesign';
import { t } from './words';

/** Ignores changes while the builder covers the list, so that an edit renders only one sketch. */
function useVisibleDesigns(): PagedQuery<DesignView> {
  const query = useDesigns();
  const [data, setData] = useState(query.data);
  if (useIsOnScreen() && data !== query.data) setData(query.data);
  return { ...query, data } as PagedQuery<DesignView>;
}

export function DesignsScreen(): ReactNode {
  const designs = useVisibleDesigns();
  const startDesign = useStartDesign();
  return (
    <Screen
      fixed
      title={t('list.title')}
      footer={<Button icon={Plus} label={t('list.start')} onPress={() => startDesign()} />}
    >
      <PagedList
        query={designs}
        header={
          <Stack gap="lg">
            <StarterList />
            {designs.data?.length ? <Section title={t('list.heading')} /> : null}
          </Stack>
        }
        renderItem={(design) => <DesignCard design={design} />}
        empty={<EmptyState title={t('list.empty.title')} body={t('list.empty.body')} />}
      />
    </Screen>
  );
}
