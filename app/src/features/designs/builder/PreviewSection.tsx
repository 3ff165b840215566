import { describeProblem, GENERATIONS_PER_DAY, type Design } from '@cake-market/contract';
import { useMutation } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { describeError } from '../../../platform/api';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { isShareable, type DesignView } from '../designView';
import { generatePreviews, useRemainingGenerationCount } from '../queries';
import { t } from '../words';
import { PreviewPicker } from './PreviewPicker';

type GenerationState = NonNullable<Design['generation']>['state'];

function GenerationNotice({ state }: { state: GenerationState | undefined }): ReactNode {
  switch (state) {
    case undefined:
      return (
        <Text variant="small" color="muted">
          {t('preview.intro')}
        </Text>
      );
    case 'running':
      return (
        <Notice
          tone="accent"
          icon={Sparkles}
          title={t('preview.running')}
          text={t('preview.running.help')}
        />
      );
    case 'refused':
      return (
        <Notice
          tone="danger"
          title={describeProblem({ code: 'theme_refused' })}
          text={t('preview.refunded')}
        />
      );
    case 'failed':
    case 'timed_out':
      return <Notice tone="danger" title={t(`preview.${state}`)} text={t('preview.refunded')} />;
    case 'done':
      return null;
  }
}

export function PreviewSection({ design }: { design: DesignView }): ReactNode {
  const remainingCount = useRemainingGenerationCount();
  // Not `useAction`: a rejection is displayed inline instead of as a toast.
  const request = useMutation({ mutationFn: () => generatePreviews({ id: design.id }) });
  const { saved, draft } = design;
  const state = saved?.generation?.state;
  const canRetry = state === 'failed' || state === 'timed_out';
  return (
    <Section
      title={t('preview.heading')}
      action={
        remainingCount !== undefined && (
          <Text variant="caption" color="muted">
            {t('preview.remaining', { remainingCount, limit: GENERATIONS_PER_DAY })}
          </Text>
        )
      }
    >
      {saved?.previews.length ? <PreviewPicker design={saved} /> : null}
      {request.error ? (
        <Notice tone="danger" text={describeError(request.error)} />
      ) : (
        <GenerationNotice state={state} />
      )}
      <Button
        needsConnection
        kind="secondary"
        icon={Sparkles}
        label={t(canRetry ? 'preview.retry' : 'preview.generate')}
        busy={request.isPending || state === 'running'}
        // The server generates from the saved design, so an unsent draft must be saved first.
        disabled={!isShareable(design) || draft !== undefined}
        onPress={request.mutate}
      />
    </Section>
  );
}
