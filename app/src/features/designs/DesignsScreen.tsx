import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Section, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { DesignCard } from './DesignCard';
import { useDesigns } from './queries';
import { StarterList } from './StarterList';
import { useStartDesign } from './useStartDesign';
import { t } from './words';

export function DesignsScreen(): ReactNode {
  const designs = useDesigns();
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
