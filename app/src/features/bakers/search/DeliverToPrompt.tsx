import type { Place } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Stack } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useIsWide } from '../../../ui/theme';
import { IllustratedCard } from '../../accounts/IllustratedCard';
import { WelcomeIllustration } from '../../accounts/WelcomeIllustration';
import type { DesignView } from '../../designs/designView';
import { t } from '../words';
import { DeliverToForm } from './DeliverToForm';
import { SelectedDesignBanner } from './SelectedDesign';

const ILLUSTRATION_SIZE = 220;

interface DeliverToPromptProps {
  design?: DesignView;
  onSelect: (place: Place) => void;
}

/** The Bakers tab before it has a delivery address. */
export function DeliverToPrompt({ design, onSelect }: DeliverToPromptProps): ReactNode {
  const isWide = useIsWide();
  const form = (
    <>
      {design && <SelectedDesignBanner design={design} />}
      <Stack gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {t('deliverTo.title')}
        </Text>
        <Text color="muted">{t('deliverTo.body')}</Text>
      </Stack>
      <DeliverToForm locateOnMount onSelect={onSelect} />
    </>
  );
  return (
    <Screen wide title={t('search.title')}>
      {isWide ? (
        <IllustratedCard>{form}</IllustratedCard>
      ) : (
        <>
          {form}
          <Stack align="center">
            <WelcomeIllustration size={ILLUSTRATION_SIZE} />
          </Stack>
        </>
      )}
    </Screen>
  );
}
