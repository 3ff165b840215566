import { CHOCOLATE, CREAM, GOLD } from './color';
import {
  chocolateBar,
  coffeeBean,
  createCube,
  createShard,
  createTruffle,
  rasmalai,
  sugarHeart,
  waferRoll,
} from './sprites/confections';
import { blossom, createRose, leaves } from './sprites/flowers';
import {
  blueberries,
  cherry,
  kiwiSlice,
  orangeSlice,
  pineapple,
  raspberry,
  strawberry,
} from './sprites/fruit';
import type { Sprite } from './sprites/sprite';

/** The three roles in a cluster of toppings, from the rear to the front. */
export interface ToppingSet {
  rear: Sprite;
  main: Sprite;
  front: Sprite;
}

export interface FlavorStyle {
  frostingColor: string;
  pipingColor: string;
  glazeColor: string;
  crumbColors: string[];
  toppings: ToppingSet;
}

const darkTruffle = createTruffle(CHOCOLATE, '#96603f');
const whiteTruffle = createTruffle('#fbe9c8', '#b9793f');
const whiteShard = createShard('#f8e3ba');
const mangoCube = createCube('#ffab1a');

/** The first match applies, so "chocolate" follows the flavors that it often accompanies. */
const flavorStyles: (FlavorStyle & { pattern: RegExp })[] = [
  {
    pattern: /forest|cherry|फ़?ॉरेस्ट/i,
    frostingColor: '#fff6ea',
    pipingColor: CREAM,
    glazeColor: CHOCOLATE,
    crumbColors: [CHOCOLATE, '#7b4730', '#35190f'],
    toppings: { rear: createShard(CHOCOLATE), main: cherry, front: cherry },
  },
  {
    pattern: /velvet|वेलवेट/i,
    frostingColor: '#b5243b',
    pipingColor: CREAM,
    glazeColor: '#fff1de',
    crumbColors: ['#7f1226', '#ffe9d6'],
    toppings: { rear: whiteShard, main: sugarHeart, front: whiteTruffle },
  },
  {
    pattern: /scotch|caramel|toffee|praline|biscoff|स्कॉच/i,
    frostingColor: '#f6d9a2',
    pipingColor: '#fff1d4',
    glazeColor: '#c97a26',
    crumbColors: ['#b4651c', '#e09c3a'],
    toppings: { rear: createShard('#dd9330'), main: createCube('#c97f35'), front: whiteTruffle },
  },
  {
    pattern: /blue ?berr|black ?(berr|currant)|ब्लूबेरी/i,
    frostingColor: '#cdb9e8',
    pipingColor: '#f5eeff',
    glazeColor: '#5d3b8e',
    crumbColors: ['#7a5cb0'],
    toppings: { rear: leaves, main: blueberries, front: blossom },
  },
  {
    pattern: /berr(y|ies)|बेरी/i,
    frostingColor: '#fab9c6',
    pipingColor: '#fff4f1',
    glazeColor: '#dc3a5c',
    crumbColors: ['#e2506f'],
    toppings: { rear: leaves, main: strawberry, front: blossom },
  },
  {
    pattern: /pine ?apple|ananas|अनानास|पाइन/i,
    frostingColor: '#fff0b8',
    pipingColor: CREAM,
    glazeColor: '#f8cb38',
    crumbColors: ['#f0bd2c'],
    toppings: { rear: leaves, main: pineapple, front: cherry },
  },
  {
    pattern: /mango|alphonso|\baam\b|मैंगो|आम/i,
    frostingColor: '#ffd572',
    pipingColor: CREAM,
    glazeColor: '#fb9f17',
    crumbColors: ['#f5931b'],
    toppings: { rear: leaves, main: mangoCube, front: mangoCube },
  },
  {
    pattern: /coffee|mocha|espresso|cappuccino|tiramisu|कॉफ/i,
    frostingColor: '#cda27a',
    pipingColor: '#f7e6cf',
    glazeColor: '#5e341f',
    crumbColors: ['#6b3d24'],
    toppings: { rear: waferRoll, main: coffeeBean, front: whiteTruffle },
  },
  {
    pattern: /malai|kesar|saffron|pista|kulfi|jamun|मलाई/i,
    frostingColor: '#fde9ae',
    pipingColor: CREAM,
    glazeColor: '#f3b93a',
    crumbColors: ['#86ab45', '#cf3864'],
    toppings: { rear: createRose('#d93f6a'), main: rasmalai, front: rasmalai },
  },
  {
    pattern: /white choc/i,
    frostingColor: '#fdf0d8',
    pipingColor: CREAM,
    glazeColor: '#efd29b',
    crumbColors: [GOLD],
    toppings: { rear: whiteShard, main: whiteTruffle, front: raspberry },
  },
  {
    pattern: /choc|truffle|cocoa|fudge|brownie|oreo|nutella|चॉकलेट/i,
    frostingColor: '#7d4930',
    pipingColor: '#c8946a',
    glazeColor: '#402015',
    crumbColors: ['#35190f', '#c8966a'],
    toppings: { rear: chocolateBar, main: darkTruffle, front: whiteTruffle },
  },
  {
    pattern: /fruit|orange|kiwi|lemon|फ्रूट/i,
    frostingColor: '#fff1d9',
    pipingColor: CREAM,
    glazeColor: '#fba63a',
    crumbColors: ['#f5a53a'],
    toppings: { rear: kiwiSlice, main: orangeSlice, front: cherry },
  },
];

const vanillaStyle: FlavorStyle = {
  frostingColor: '#fff0d6',
  pipingColor: '#fbcfd5',
  glazeColor: '#f291a9',
  crumbColors: [GOLD],
  toppings: { rear: waferRoll, main: raspberry, front: blossom },
};

/** Matches free text loosely. A blank or unknown `flavor` is drawn as vanilla. */
export function getFlavorStyle(flavor: string): FlavorStyle {
  return flavorStyles.find(({ pattern }) => pattern.test(flavor)) ?? vanillaStyle;
}
