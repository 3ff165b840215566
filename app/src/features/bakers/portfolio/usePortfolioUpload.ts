import { useState } from 'react';
import { useAction } from '../../../platform/mutations';
import { uploadPhoto, type Photo } from '../../../platform/photos';
import { savePortfolioItem } from '../queries';

interface QueueEntry {
  photo: Photo;
  /** Set after the upload, so that a retry after a lost response adds no duplicate. */
  imageId?: string;
}

interface PortfolioUpload {
  hasFailed: boolean;
  totalCount: number;
  remainingCount: number;
  startUpload: (photos: Photo[]) => void;
  retryUpload: () => void;
  discardRemaining: () => void;
}

/** Uploads photos sequentially. A failure stops the queue and keeps the rest for a retry. */
export function usePortfolioUpload(): PortfolioUpload {
  const [remainingEntries, setRemainingEntries] = useState<QueueEntry[]>([]);
  const [totalCount, setTotalCount] = useState(0);
  const upload = useAction(async (entries: QueueEntry[]) => {
    for (const [index, entry] of entries.entries()) {
      entry.imageId ??= (await uploadPhoto(entry.photo)).id;
      await savePortfolioItem({ imageId: entry.imageId });
      setRemainingEntries(entries.slice(index + 1));
    }
  });

  function runQueue(entries: QueueEntry[]): void {
    setRemainingEntries(entries);
    setTotalCount(entries.length);
    upload.mutate(entries);
  }

  return {
    hasFailed: upload.isError,
    totalCount,
    remainingCount: remainingEntries.length,
    startUpload: (photos) => runQueue(photos.map((photo) => ({ photo }))),
    retryUpload: () => runQueue(remainingEntries),
    discardRemaining: () => setRemainingEntries([]),
  };
}
