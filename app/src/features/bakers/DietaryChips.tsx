import { dietaryFlags, getDietaryLabel, type DietaryFlag } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Choice';

interface DietaryChipsProps {
  value: DietaryFlag[];
  onChange: (flags: DietaryFlag[]) => void;
}

/** Renders no container, so that the parent chooses between wrapping and scrolling. */
export function DietaryChips({ value, onChange }: DietaryChipsProps): ReactNode {
  const toggleFlag = (flag: DietaryFlag): void =>
    onChange(value.includes(flag) ? value.filter((other) => other !== flag) : [...value, flag]);
  return dietaryFlags.map((flag) => (
    <Chip
      key={flag}
      role="checkbox"
      label={getDietaryLabel(flag)}
      selected={value.includes(flag)}
      onPress={() => toggleFlag(flag)}
    />
  ));
}
