import { parse, Password, Phone, Refusal, text, toLatinDigits } from '@cake-market/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each(['a', 'कि', 'கொ', '👨‍👩‍👧‍👦', '🇮🇳', 'e\u0301'])('%s counts as one character', (character) => {
  const message = text({ max: 40 });
  expect(parse(message, character.repeat(40))).toBe(character.repeat(40).normalize());
  expect(parse(message, character.repeat(41))).toMatchObject({
    fields: { '': { code: 'too_long', params: { max: 40 } } },
  });
});

test('text loses stray spaces and what PostgreSQL cannot store', () => {
  expect(parse(text({ max: 40 }), '  Happy\u0000 \n birthday\ud83c ')).toBe('Happy birthday');
  expect(parse(text({ max: 40, multiline: true }), 'one\r\ntwo\n')).toBe('one\ntwo');
});

test('the server accepts unchanged whatever a form has cleaned', () => {
  const field = text({ max: 30 });
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => {
      const clean = parse(field, typed);
      fc.pre(!(clean instanceof Refusal));
      expect(parse(field, clean)).toBe(clean);
    }),
  );
});

test.each([
  '98765 43210',
  '098765-43210',
  '+91 98765 43210',
  '919876543210',
  '\u202a+91 98765 43210\u202c',
  '९८७६५४३२१०',
])('phone %j', (typed) => {
  expect(parse(Phone, typed)).toBe('+919876543210');
});

test('a foreign phone needs its plus, and a short one is refused', () => {
  expect(parse(Phone, '+44 20 7946 0958')).toBe('+442079460958');
  expect(parse(Phone, '98765 4321')).toMatchObject({ fields: { '': { code: 'phone_invalid' } } });
});

test.each([
  ['text', (input) => parse(text({ max: 2000 }), input)],
  ['Password', (input) => parse(Password, input)],
  ['toLatinDigits', toLatinDigits],
])('%s truncates a run of combining marks before it normalizes them', (_name, parseInput) => {
  const input = `x${'\u0301'.repeat(1000)}${'\u0316'.repeat(1000)}`;
  expect(parseInput(input)).toBe(`x${'\u0301'.repeat(30)}`);
});
