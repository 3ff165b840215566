import { describeProblem } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { retryInOutbox } from '../../../platform/outbox';
import { Button } from '../../../ui/Button';
import { confirm } from '../../../ui/confirm';
import { Notice } from '../../../ui/Notice';
import { discardDraft } from '../drafts';
import { t } from '../words';
import { getInvalidSteps, type StepNavigationProps } from './steps';

function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('sync.discard.title'),
    body: t('sync.discard.body'),
    confirmLabel: t('sync.discard'),
    danger: true,
  });
}

export function RejectedDraftNotice({
  design: { id, cake, draft, saved },
  currentStep,
  onStepChange,
}: StepNavigationProps): ReactNode {
  const navigation = useNavigation();

  async function discardChanges(): Promise<void> {
    if (!(await confirmDiscard())) return;
    discardDraft(id);
    if (!saved) navigation.goBack();
  }

  const invalidSteps = getInvalidSteps(cake);
  // The current step displays its own errors beside the fields.
  if (invalidSteps.includes(currentStep)) return null;
  const [invalidStep] = invalidSteps;
  if (invalidStep) {
    return (
      <Notice tone="danger" title={t('sync.rejected.title')} text={t('sync.invalid')}>
        <Button
          small
          kind="quiet"
          label={t('sync.invalid.open')}
          onPress={() => onStepChange(invalidStep)}
        />
      </Notice>
    );
  }
  if (!draft?.problem) return null;
  return (
    <Notice tone="danger" title={t('sync.rejected.title')} text={describeProblem(draft.problem)}>
      <Button small kind="quiet" label={t('sync.retry')} onPress={() => retryInOutbox(draft)} />
      <Button small kind="quiet" label={t('sync.discard')} onPress={discardChanges} />
    </Notice>
  );
}
