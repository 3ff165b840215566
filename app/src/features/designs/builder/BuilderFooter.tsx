import { StackActions, useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { isShareable } from '../designView';
import { createDraft, getLatestContent } from '../drafts';
import { selectedDesignIdAtom } from '../selection';
import { t } from '../words';
import { stepNames, type StepNavigationProps } from './steps';

export function BuilderFooter({
  bakerId,
  design,
  currentStep,
  onStepChange,
}: StepNavigationProps & { bakerId?: string }): ReactNode {
  const navigation = useNavigation();
  const setSelectedDesignId = useSetAtom(selectedDesignIdAtom);
  const nextStep = stepNames[stepNames.indexOf(currentStep) + 1];
  const canShare = isShareable(design);

  function openBakersTab(): void {
    if (Platform.OS !== 'web') {
      navigation.dispatch(StackActions.popTo('Home', { screen: 'Bakers' }));
      return;
    }
    // A single action would overwrite the previous tab's history entry, and Back would leave the site.
    navigation.dispatch(StackActions.popTo('Home'));
    setTimeout(() => navigation.navigate('Home', { screen: 'Bakers' }, { pop: true }));
  }

  function finishDesign(): void {
    // A design has at most one open order, so ordering it again uses a copy.
    const isOrdered = design.status === 'ordered';
    setSelectedDesignId(isOrdered ? createDraft(getLatestContent(design.id)) : design.id);
    if (bakerId)
      navigation.dispatch(StackActions.popTo('ShareDesign', { bakerId }, { merge: true }));
    else openBakersTab();
  }

  return (
    <Row>
      {(canShare || !nextStep) && (
        <Button
          grow
          kind={nextStep ? 'secondary' : 'primary'}
          label={t(bakerId ? 'builder.useDesign' : 'builder.findBaker')}
          disabled={!canShare}
          onPress={finishDesign}
        />
      )}
      {nextStep && <Button grow label={t('builder.next')} onPress={() => onStepChange(nextStep)} />}
    </Row>
  );
}
