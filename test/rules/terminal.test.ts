import { expect, test } from 'vitest';
import { quoteUserText } from '../../server/operator/terminal';

test.each([
  ['an ANSI sequence', '\u001B[2J', '"\\u001b[2J"'],
  ['a C1 control', '\u009B2J', '"\\u009b2J"'],
  ['a carriage return', 'a\rb', '"a\\rb"'],
  ['a line separator', 'a\u2028b', '"a\\u2028b"'],
  ['a closing quote', 'a" b', '"a\\" b"'],
])('quoteUserText escapes %s', (_name, text, expected) => {
  expect(quoteUserText(text)).toBe(expected);
});
