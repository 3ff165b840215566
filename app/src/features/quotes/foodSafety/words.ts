import { defineWords } from '@cake-market/contract';

export const t = defineWords('foodSafety', {
  title: 'Food safety',
  'vegMark.veg': 'Veg',
  'vegMark.non_veg_egg': 'Non-veg, has egg',
  'vegMark.non_veg_eggless': 'Non-veg, no egg',
  'vegMark.veg.detail': 'No egg, gelatine or animal fat',
  'vegMark.non_veg_egg.detail': 'Egg makes a cake non-veg',
  'vegMark.non_veg_eggless.detail': 'Has gelatine or another non-veg ingredient',
  sugar: 'Sugar',

  confirmed: 'Baker confirms: {{restrictions}}',
  handled: 'Kitchen also handles: {{ingredients}}. Traces are possible.',
  notHandled: 'Not used in the kitchen: {{ingredients}}',

  'form.allergens': 'Confirm each allergen to leave out',
  'form.confirm': 'I confirm: {{restriction}}',
  'form.kitchen': 'Does your kitchen also handle these?',
  'form.kitchen.hint': 'We remember these answers for your next quotes.',
  'form.yes': 'Yes',
  'form.no': 'No',
  'form.vegMark': 'Is this cake veg or non-veg?',
  'form.vegMarkWithDietary': 'Choose one to confirm the dietary needs',
});
