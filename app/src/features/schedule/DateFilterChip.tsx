import { MIN_QUOTE_LEAD_TIME } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Calendar } from '../../ui/Calendar';
import { Chip } from '../../ui/Choice';
import { getFirstWindowDay } from '../../ui/getFirstWindowDay';
import { Sheet } from '../../ui/Sheet';
import { formatCalendarDay } from './format';
import { t } from './words';

interface DateFilterChipProps {
  value: string | undefined;
  onChange: (day: string | undefined) => void;
}

export function DateFilterChip({ value, onChange }: DateFilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectDay(day: string | undefined): void {
    setIsOpen(false);
    onChange(day);
  }

  const clearButton = (
    <Button kind="secondary" label={t('filter.clear')} onPress={() => selectDay(undefined)} />
  );
  return (
    <>
      <Chip
        role="checkbox"
        label={value ? t('filter.selected', { day: formatCalendarDay(value) }) : t('filter.label')}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('filter.title')}
          onClose={() => setIsOpen(false)}
          footer={value && clearButton}
        >
          <Calendar
            selectedDay={value}
            minDay={getFirstWindowDay(MIN_QUOTE_LEAD_TIME)}
            onSelect={selectDay}
          />
        </Sheet>
      )}
    </>
  );
}
