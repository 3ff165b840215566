import {
  blankCake,
  describeCake,
  estimateServings,
  estimateWeightKg,
  formatCakeTitle,
  getColorLabel,
  listStacks,
  shapes,
  suggestStack,
  type Cake,
} from '@cake-market/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { containsBlockedWord } from '../../server/src/features/designs/blocklist';
import { buildPrompt } from '../../server/src/features/designs/prompt';

const cake: Cake = { ...blankCake, size: '8', tiers: 2, shape: 'heart', flavor: 'Chocolate' };

describe('sizes', () => {
  test.each([
    ['6', 2],
    ['8', 3],
    ['10', 4],
    ['12', 4],
  ] as const)('size %s has %i bakeable stacks', (size, expectedCount) => {
    expect(listStacks(size)).toHaveLength(expectedCount);
  });

  test.each([
    ['6', 1, 0.5],
    ['8', 1, 1],
    ['10', 2, 2.5],
    ['12', 4, 5.5],
  ] as const)('a round cake of size %s with %i tiers weighs %f kg', (size, tiers, expectedKg) => {
    expect(estimateWeightKg({ size, tiers, shape: 'round' })).toBe(expectedKg);
  });

  test('the suggested stack serves every guest', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 45 }),
        fc.constantFrom(...shapes),
        (guestCount, shape) => {
          const stack = suggestStack(guestCount, shape)!;
          expect(estimateServings({ ...stack, shape })).toBeGreaterThanOrEqual(guestCount);
        },
      ),
    );
  });

  test('the suggestion prefers fewer tiers', () => {
    expect(suggestStack(20, 'round')).toEqual({ size: '12', tiers: 1 });
  });

  test('no stack is suggested above the largest cake’s servings', () => {
    expect(suggestStack(200, 'round')).toBeUndefined();
  });
});

describe('labels', () => {
  test('the title names the flavor and shape', () => {
    expect(formatCakeTitle(cake)).toBe('Chocolate heart cake');
  });

  test('the description omits empty fields', () => {
    expect(describeCake({ ...cake, colors: ['#f4a6b8'] })).toBe(
      'Chocolate heart cake, 8 in, 2 tiers. Colours: Pink.',
    );
  });

  test.each([
    ['#ff0000', 'Red'],
    ['#ffff00', 'Yellow'],
    ['#000080', 'Navy'],
    ['#000000', 'Black'],
    ['#800080', 'Plum'],
    ['#87ceeb', 'Sky blue'],
  ])('%s is labelled %s', (hex, expectedLabel) => {
    expect(getColorLabel(hex)).toBe(expectedLabel);
  });
});

describe('prompt', () => {
  test('names colors in words', () => {
    expect(buildPrompt({ ...cake, colors: ['#a8d4f2', '#ffffff'] })).toContain('sky blue, white.');
  });

  test('states each tier’s width', () => {
    expect(buildPrompt(cake)).toContain('2 stacked tiers, 8, 6 inches');
  });

  test.each(['theme', 'message', 'flavor', 'customShape'])(
    'strips prompt syntax from %s',
    (field) => {
      const prompt = buildPrompt({ ...cake, shape: 'custom', [field]: 'a" <tag>|b ＜c＞ (d)' });
      expect(prompt).toContain('"a tag b c d"');
    },
  );

  test('omits notes, dietary flags and allergens', () => {
    const privateFields: Partial<Cake> = {
      notes: 'Call me',
      dietary: ['sugar_free'],
      allergens: ['soy'],
    };
    expect(buildPrompt({ ...cake, ...privateFields })).toBe(buildPrompt(cake));
  });
});

describe('blocklist', () => {
  test.each([
    'Essex',
    'cocktail party',
    'naked cake',
    'nude roses',
    'grape',
    'Happy 60th, Mr Gore',
    'सेंसेक्स',
  ])('allows %s', (text) => {
    expect(containsBlockedWord(text)).toBe(false);
  });

  test.each(['PORN', 'a nazi-themed cake', 'ｐｏｒｎ', 'po\u200brn', 'pörn', 'सेक्स'])(
    'blocks %s',
    (text) => {
      expect(containsBlockedWord(text)).toBe(true);
    },
  );
});
