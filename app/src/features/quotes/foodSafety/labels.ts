import {
  dietaryFlags,
  getAllergenLabel,
  getDietaryLabel,
  type DietaryFlag,
  type Ingredient,
  type Restriction,
  type VegMark,
} from '@cake-market/contract';
import { t as designWords } from '../../designs/words';
import { t } from './words';

function isDietaryFlag(restriction: Restriction): restriction is DietaryFlag {
  return dietaryFlags.some((flag) => flag === restriction);
}

/** Examples: "Eggless", "No peanuts". */
export function getRestrictionLabel(restriction: Restriction): string {
  if (isDietaryFlag(restriction)) return getDietaryLabel(restriction);
  return designWords(`avoid.${restriction}`);
}

export function getIngredientLabel(ingredient: Ingredient): string {
  return ingredient === 'sugar' ? t('sugar') : getAllergenLabel(ingredient);
}

export function getVegMarkLabel(vegMark: VegMark): string {
  return t(`vegMark.${vegMark}`);
}
