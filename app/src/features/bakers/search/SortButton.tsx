import { bakerSorts, type BakerSort } from '@cake-market/contract';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ChoiceRow } from '../../../ui/Choice';
import { Stack } from '../../../ui/layout';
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
          <Stack role="radiogroup" aria-label={t('sort.title')} gap="sm">
            {bakerSorts.map((sort) => (
              <ChoiceRow
                key={sort}
                label={t(`sort.${sort}`)}
                selected={sort === value}
                onPress={() => selectSort(sort)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
