import { getMissingFields, type Cake } from '@cake-market/contract';
import { getInvalidFields, type DesignView } from '../designView';
import type { ReferencePhoto } from '../localPhotos';

export const stepNames = [
  'size',
  'shape',
  'flavor',
  'frosting',
  'colors',
  'theme',
  'dietary',
  'notes',
  'preview',
] as const;
export type StepName = (typeof stepNames)[number];

export const textFields = ['customShape', 'flavor', 'theme', 'message', 'notes'] as const;

export interface StepProps {
  design: DesignView;
  onCakeChange: (changes: Partial<Cake>) => void;
  /** Takes an updater, because a save can change the photos' ids while the picker is open. */
  onPhotosChange: (update: (current: ReferencePhoto[]) => ReferencePhoto[]) => void;
  onStepChange: (step: StepName) => void;
}

export interface StepNavigationProps extends Pick<StepProps, 'design' | 'onStepChange'> {
  currentStep: StepName;
}

const stepByField: Record<keyof Cake, StepName> = {
  size: 'size',
  tiers: 'size',
  shape: 'shape',
  customShape: 'shape',
  flavor: 'flavor',
  frosting: 'frosting',
  decorations: 'frosting',
  colors: 'colors',
  theme: 'theme',
  message: 'theme',
  dietary: 'dietary',
  allergens: 'dietary',
  notes: 'notes',
};

function getStepsForFields(fields: (keyof Cake)[]): StepName[] {
  return stepNames.filter((step) => fields.some((field) => stepByField[field] === step));
}

export function getInvalidSteps(cake: Cake): StepName[] {
  return getStepsForFields(getInvalidFields(cake));
}

/** Returns the steps that have a missing or an invalid field. */
export function getIncompleteSteps(cake: Cake): StepName[] {
  return getStepsForFields([...getMissingFields(cake), ...getInvalidFields(cake)]);
}
