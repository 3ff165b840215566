import { StackActions, useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { isShareable } from '../designView';
import { selectedDesignIdAtom } from '../selection';
import { t } from '../words';
import { stepNames, type StepNavigationProps } from './steps';

export function BuilderFooter({
  design,
  currentStep,
  onStepChange,
}: StepNavigationProps): ReactNode {
  const navigation = useNavigation();
  const setSelectedDesignId = useSetAtom(selectedDesignIdAtom);
  const nextStep = stepNames[stepNames.indexOf(currentStep) + 1];
  const canShare = isShareable(design);

  function openBakers(): void {
    setSelectedDesignId(design.id);
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Bakers' }));
  }

  return (
    <Row>
      {(canShare || !nextStep) && (
        <Button
          grow
          kind={nextStep ? 'secondary' : 'primary'}
          label={t('builder.findBaker')}
          disabled={!canShare}
          onPress={openBakers}
        />
      )}
      {nextStep && <Button grow label={t('builder.next')} onPress={() => onStepChange(nextStep)} />}
    </Row>
  );
}
