import { formatCakeTitle } from '@cake-market/contract';
import { useCallback, useEffect, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { store } from '../../../platform/currentUser';
import type { ScreenProps } from '../../../platform/routes';
import { FormScrollView } from '../../../ui/FormScrollView';
import { Loaded } from '../../../ui/Loaded';
import { Screen } from '../../../ui/Screen';
import { space } from '../../../ui/theme';
import { conflictsAtom } from '../conflicts';
import { createDraft, editDesign, getLatestContent, type DesignChanges } from '../drafts';
import { useDesign } from '../queries';
import { NEW_DESIGN_ID } from '../routes';
import { useSyncLabel } from '../useSyncLabel';
import { t } from '../words';
import { BuilderFooter } from './BuilderFooter';
import { BuilderLayout } from './BuilderLayout';
import { ColorsStep } from './ColorsStep';
import { DietaryStep } from './DietaryStep';
import { FlavorStep } from './FlavorStep';
import { FrostingStep } from './FrostingStep';
import { NotesStep } from './NotesStep';
import { PreviewStep } from './PreviewStep';
import { RejectedDraftNotice } from './RejectedDraftNotice';
import { ShapeStep } from './ShapeStep';
import { SizeStep } from './SizeStep';
import { stepNames, type StepName, type StepProps } from './steps';
import { StepTabs } from './StepTabs';
import { ThemeStep } from './ThemeStep';
import { usePortfolioReference } from './usePortfolioReference';
import { useStepHistory } from './useStepHistory';

const stepComponents: Record<StepName, ComponentType<StepProps>> = {
  size: SizeStep,
  shape: ShapeStep,
  flavor: FlavorStep,
  frosting: FrostingStep,
  colors: ColorsStep,
  theme: ThemeStep,
  dietary: DietaryStep,
  notes: NotesStep,
  preview: PreviewStep,
};

export function BuilderScreen({ route, navigation }: ScreenProps<'Builder'>): ReactNode {
  const { designId, bakerId } = route.params;
  const currentStep = stepNames.find((name) => name === route.params.step) ?? 'size';
  const Step = stepComponents[currentStep];
  const query = useDesign(designId);
  const syncLabel = useSyncLabel(query.data);
  usePortfolioReference({ route, navigation });

  // After a conflict this device's version is the copy, so editing continues there.
  useEffect(
    () =>
      store.sub(conflictsAtom, () => {
        const conflict = store.get(conflictsAtom).at(-1);
        if (conflict?.designId === designId) navigation.setParams({ designId: conflict.copyId });
      }),
    [designId, navigation],
  );

  function applyChanges(changes: DesignChanges): void {
    if (designId === NEW_DESIGN_ID) navigation.setParams({ designId: createDraft(changes) });
    else editDesign(designId, changes);
  }

  const showStep = useCallback((step: StepName) => navigation.setParams({ step }), [navigation]);
  const openStep = useStepHistory(currentStep, showStep);
  const stepNavigation = { currentStep, onStepChange: openStep };

  return (
    <Screen
      fixed
      wide
      title={query.data ? formatCakeTitle(query.data.cake) : t('builder.title')}
      subtitle={syncLabel}
      footer={
        query.data && <BuilderFooter bakerId={bakerId} design={query.data} {...stepNavigation} />
      }
    >
      <Loaded query={query}>
        {(design) => (
          <BuilderLayout
            cake={design.cake}
            preview={currentStep === 'preview' ? design.preview : null}
          >
            <StepTabs {...stepNavigation} />
            <FormScrollView key={currentStep} contentContainerStyle={styles.content}>
              <RejectedDraftNotice design={design} {...stepNavigation} />
              <Step
                design={design}
                onCakeChange={(cake) => applyChanges({ cake })}
                onPhotosChange={(update) =>
                  applyChanges({
                    referencePhotos: update(getLatestContent(designId).referencePhotos),
                  })
                }
                onStepChange={openStep}
              />
            </FormScrollView>
          </BuilderLayout>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg, padding: space.lg } });
