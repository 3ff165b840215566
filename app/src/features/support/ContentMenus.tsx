import { displayName, type Image, type Review } from '@cake-market/contract';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { Menu } from '../../ui/Menu';
import { ReportMenuItem } from './ReportMenuItem';
import { useCanReport } from './useCanReport';
import { t } from './words';

export function ReviewMenu({ review, isOwn }: { review: Review; isOwn?: boolean }): ReactNode {
  const canReport = useCanReport();
  const { id, reply, authorName } = review;
  if (!canReport || (isOwn && !reply)) return null;
  return (
    <Menu title={t('menu.review')} label={t('menu.reviewLabel', { name: displayName(authorName) })}>
      {!isOwn && <ReportMenuItem subjectType="review" subjectId={id} />}
      {reply ? <ReportMenuItem subjectType="review_reply" subjectId={id} /> : null}
    </Menu>
  );
}

export function PreviewMenu({ previews }: { previews: Image[] }): ReactNode {
  return (
    <Menu title={t('report.title.preview')} icon={Flag}>
      {previews.map(({ id }, index) => (
        <ReportMenuItem
          key={id}
          title={t('report.previewNumber', { number: index + 1 })}
          subjectType="preview"
          subjectId={id}
        />
      ))}
    </Menu>
  );
}
