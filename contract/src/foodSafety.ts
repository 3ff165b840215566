import { type } from 'arktype';
import { allergens, dietaryFlags, type Cake, type DietaryFlag } from './cake';
import { defineEnumSet } from './core/fields';
import { Refusal, type Problem, type ProblemTable } from './core/refusal';

const restrictions = [...allergens, ...dietaryFlags] as const;
export type Restriction = (typeof restrictions)[number];

const ingredients = [...allergens, 'sugar'] as const;
export type Ingredient = (typeof ingredients)[number];

/** `non_veg_eggless` is an eggless cake with another animal ingredient, such as gelatine. */
export const vegMarks = ['veg', 'non_veg_egg', 'non_veg_eggless'] as const;
export type VegMark = (typeof vegMarks)[number];

export const foodSafetyProblems = {
  restriction_unconfirmed: [400, 'Confirm each of the customer’s needs, or turn the request down.'],
  kitchen_answer_missing: [400, 'Say whether your kitchen handles each ingredient to avoid.'],
  veg_mark_missing: [400, 'Mark the cake veg or non-veg.'],
  egg_not_allowed: [400, 'The customer asked for no egg, so this cake can’t contain it.'],
} as const satisfies ProblemTable;

/** The baker's declaration for one quote. */
export const FoodSafety = type({
  confirmedRestrictions: defineEnumSet(restrictions),
  /** Whether her kitchen uses an excluded ingredient in other products. */
  kitchenAnswers: type({ ingredient: type.enumerated(...ingredients), isHandled: 'boolean' })
    .array()
    .atMostLength(ingredients.length),
  vegMark: type.enumerated(...vegMarks),
});
export type FoodSafety = typeof FoodSafety.infer;
export type KitchenAnswer = FoodSafety['kitchenAnswers'][number];

/** A declaration that is being filled in. */
export const FoodSafetyDraft = FoodSafety.merge({
  vegMark: type.enumerated(...vegMarks).or('null'),
});
export type FoodSafetyDraft = typeof FoodSafetyDraft.infer;

type CakeRestrictions = Pick<Cake, 'dietary' | 'allergens'>;

const excludedIngredients: Record<DietaryFlag, Ingredient | null> = {
  eggless: 'egg',
  gluten_free: 'gluten',
  sugar_free: 'sugar',
  low_calorie: null,
};

export function listRestrictions(cake: CakeRestrictions): Restriction[] {
  return [...cake.allergens, ...cake.dietary];
}

/** Each ingredient appears once, although both `eggless` and the `egg` allergen exclude egg. */
export function listExcludedIngredients(cake: CakeRestrictions): Ingredient[] {
  const excluded = [...cake.allergens, ...cake.dietary.map((flag) => excludedIngredients[flag])];
  return ingredients.filter((ingredient) => excluded.includes(ingredient));
}

export function listAllowedVegMarks(cake: CakeRestrictions): VegMark[] {
  const isEggAllowed = !listExcludedIngredients(cake).includes('egg');
  return vegMarks.filter((vegMark) => isEggAllowed || vegMark !== 'non_veg_egg');
}

/** Returns a problem for each field of `draft` that is incomplete or contradicts `cake`. */
export function findFoodSafetyProblems(
  cake: CakeRestrictions,
  { confirmedRestrictions, kitchenAnswers, vegMark }: FoodSafetyDraft,
): Partial<Record<keyof FoodSafety, Problem>> {
  const problems: Partial<Record<keyof FoodSafety, Problem>> = {};
  const hasOneAnswer = (ingredient: Ingredient): boolean =>
    kitchenAnswers.filter((answer) => answer.ingredient === ingredient).length === 1;

  if (!listRestrictions(cake).every((restriction) => confirmedRestrictions.includes(restriction))) {
    problems.confirmedRestrictions = { code: 'restriction_unconfirmed' };
  }
  if (!listExcludedIngredients(cake).every(hasOneAnswer)) {
    problems.kitchenAnswers = { code: 'kitchen_answer_missing' };
  }
  if (!vegMark) {
    problems.vegMark = { code: 'veg_mark_missing' };
  } else if (!listAllowedVegMarks(cake).includes(vegMark)) {
    problems.vegMark = { code: 'egg_not_allowed' };
  }
  return problems;
}

/** Throws the first problem that `findFoodSafetyProblems` reports. */
export function assertFoodSafety(
  cake: CakeRestrictions,
  draft: FoodSafetyDraft,
): asserts draft is FoodSafety {
  const [problem] = Object.values(findFoodSafetyProblems(cake, draft));
  if (problem) throw Refusal.ofField('foodSafety', problem.code);
}
