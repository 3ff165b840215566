import { describeProblem } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { useSite } from '../../../platform/useSite';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Section } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { CakeDetails } from '../CakeDetails';
import { t } from '../words';
import { PreviewSection } from './PreviewSection';
import { getIncompleteSteps, type StepProps } from './steps';

export function PreviewStep({ design, onStepChange }: StepProps): ReactNode {
  const arePreviewsDisabled = useSite()?.features.previews === false;
  const incompleteSteps = getIncompleteSteps(design.cake);
  if (incompleteSteps.length) {
    return (
      <Notice text={t('review.incomplete')}>
        {incompleteSteps.map((step) => (
          <Button
            key={step}
            small
            kind="secondary"
            label={t(`step.${step}`)}
            onPress={() => onStepChange(step)}
          />
        ))}
      </Notice>
    );
  }
  return (
    <>
      {arePreviewsDisabled ? (
        <Notice text={describeProblem({ code: 'previews_unavailable' })} />
      ) : (
        <PreviewSection design={design} />
      )}
      <Section title={t('review.heading')}>
        <Card>
          {/* `PreviewPicker` already displays the preview's disclaimer. */}
          <CakeDetails design={{ ...design, preview: null }} />
        </Card>
      </Section>
    </>
  );
}
