import { bakerLimits, describeProblem } from '@cake-market/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { pickPhotos, useCanPickPhotos } from '../../../platform/photos';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { ProgressBar } from '../ProgressBar';
import { t } from '../words';
import { usePortfolioUpload } from './usePortfolioUpload';

export function UploadControls({ photoCount }: { photoCount: number }): ReactNode {
  const canPickPhotos = useCanPickPhotos();
  const upload = usePortfolioUpload();
  const { totalCount, remainingCount } = upload;
  const max = bakerLimits.portfolio;

  if (remainingCount > 0 && upload.hasFailed) {
    return (
      <Notice tone="danger" text={t('upload.failed', { count: remainingCount })}>
        <Button small needsConnection label={t('upload.retry')} onPress={upload.retryUpload} />
        <Button small kind="quiet" label={t('upload.discard')} onPress={upload.discardRemaining} />
      </Notice>
    );
  }
  if (remainingCount > 0) {
    const doneCount = totalCount - remainingCount;
    return (
      <ProgressBar
        label={t('upload.progress', { position: doneCount + 1, total: totalCount })}
        fraction={doneCount / totalCount}
      />
    );
  }
  if (!canPickPhotos) return <Notice text={t('portfolio.accessDenied')} />;
  if (photoCount >= max) {
    return <Notice text={describeProblem({ code: 'portfolio_full', params: { max } })} />;
  }
  return (
    <Button
      needsConnection
      icon={ImagePlus}
      label={t('portfolio.add')}
      onPress={async () => upload.startUpload(await pickPhotos(max - photoCount))}
    />
  );
}
