import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Section, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { useIsWide } from '../../ui/theme';
import { DesignCard } from './DesignCard';
import { useDesigns } from './queries';
import { StarterList } from './StarterList';
import { useStartDesign } from './useStartDesign';
import { t } from './words';

/** The window width that each column of designs needs on a laptop, the sidebar included. */
const WINDOW_WIDTH_PER_COLUMN = 320;
const MAX_COLUMN_COUNT = 6;

export function DesignsScreen(): ReactNode {
  const designs = useDesigns();
  const startDesign = useStartDesign();
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
  const wideColumnCount = Math.min(Math.floor(width / WINDOW_WIDTH_PER_COLUMN), MAX_COLUMN_COUNT);
  const startButton = (
    <Button small={isWide} icon={Plus} label={t('list.start')} onPress={() => startDesign()} />
  );
  return (
    <Screen
      fixed
      wide
      title={t('list.title')}
      actions={isWide && startButton}
      footer={!isWide && startButton}
    >
      <PagedList
        query={designs}
        columnCount={isWide ? wideColumnCount : 1}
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
