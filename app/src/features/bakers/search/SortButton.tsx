import { bakerSorts, type BakerSort } from '@cake-market/contract';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { RadioRowGroup } from '../../../ui/RadioRowGroup';
import { Sheet } from '../../../ui/Sheet';
import { t } from '../words';

interface SortButtonProps {
  value: BakerSort;
  onChange: (sort: BakerSort) => void;
}

export function SortButton({ value, onChange }: SortButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectSort(sort: BakerSort): void {
    setIsOpen(false);
    onChange(sort);
  }

  return (
    <>
      <Button
        small
        kind="secondary"
        icon={ArrowUpDown}
        label={t(`sort.${value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('sort.title')} onClose={() => setIsOpen(false)}>
          <RadioRowGroup
            label={t('sort.title')}
            options={bakerSorts}
            getRowProps={(sort) => ({ label: t(`sort.${sort}`) })}
            value={value}
            onChange={selectSort}
          />
        </Sheet>
      )}
    </>
  );
}
