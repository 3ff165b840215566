import { formatCakeTitle, type DesignCopy } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { CakePicture } from '../../ui/CakePicture';
import { Sheet } from '../../ui/Sheet';
import { CakeDetails } from '../designs/CakeDetails';
import { t } from './words';

export function DesignDetailsButton({ design }: { design: DesignCopy }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button kind="secondary" small label={t('request.details')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={formatCakeTitle(design.cake)} onClose={() => setIsOpen(false)}>
          <CakePicture design={design} />
          <CakeDetails design={design} />
        </Sheet>
      )}
    </>
  );
}
