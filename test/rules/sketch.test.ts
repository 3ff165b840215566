import { isDeepStrictEqual } from 'node:util';
import {
  blankCake,
  cakeLimits,
  decorations,
  frostings,
  shapes,
  sizes,
  suggestedFlavors,
  type Cake,
} from '@cake-market/contract';
import { CANVAS_SIZE, createSketch, isSameNode, renderCakeSvg } from '@cake-market/sketch';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

const colorArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
const messageArbitrary = fc.oneof(
  fc.string({ maxLength: cakeLimits.message, size: 'max' }),
  fc.string({ unit: 'binary', maxLength: cakeLimits.message, size: 'max' }),
  fc.constant(''),
);
const cakeArbitrary = fc
  .record({
    size: fc.constantFrom(null, ...sizes),
    tiers: fc.integer({ min: 1, max: cakeLimits.tiers }),
    shape: fc.constantFrom(null, ...shapes),
    flavor: fc.constantFrom('', 'Paan', ...suggestedFlavors),
    colors: fc.array(colorArbitrary, { maxLength: cakeLimits.colors }),
    frosting: fc.constantFrom(null, ...frostings),
    decorations: fc.subarray([...decorations]),
    message: messageArbitrary,
  })
  .map(createCake);
const seedArbitrary = fc.nat(100);

function createCake(fields: Partial<Cake>): Cake {
  return { ...blankCake, ...fields };
}

/** Fixes `idPrefix`, so that two documents differ only if their drawings do. */
function renderSvg(fields: Partial<Cake>, options = {}) {
  return renderCakeSvg(createCake(fields), { idPrefix: 'test', ...options });
}

async function renderPixels(fields: Partial<Cake>, options = {}) {
  const pixels = await sharp(Buffer.from(renderSvg(fields, options)))
    .resize(100)
    .raw()
    .toBuffer();
  return pixels.toString('base64');
}

/** The bounding box of the pixels that are not transparent. sharp rejects malformed XML. */
async function getPaintedBounds(svg: string) {
  const { info } = await sharp(Buffer.from(svg))
    .trim({ background: '#00000000', lineArt: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const left = -info.trimOffsetLeft!;
  const top = -info.trimOffsetTop!;
  return { left, top, right: left + info.width, bottom: top + info.height };
}

function findMatches(svg: string, pattern: RegExp) {
  return [...svg.matchAll(pattern)].map((match) => match[1]);
}

const findIds = (svg: string) => findMatches(svg, / id="([^"]+)"/g);

describe('any cake', () => {
  test('renders inside the canvas', async () => {
    await fc.assert(
      fc.asyncProperty(cakeArbitrary, seedArbitrary, async (cake, seed) => {
        const { left, top, right, bottom } = await getPaintedBounds(renderSvg(cake, { seed }));
        expect(Math.min(left, top)).toBeGreaterThan(0);
        expect(Math.max(right, bottom)).toBeLessThan(CANVAS_SIZE);
      }),
      { numRuns: 60 },
    );
  });

  test('has only finite numbers', () => {
    fc.assert(
      fc.property(cakeArbitrary, seedArbitrary, (cake, seed) => {
        expect(renderSvg(cake, { seed, hasBackdrop: true })).not.toMatch(/NaN|Infinity|undefined/);
      }),
    );
  });

  test('defines every id that it references', () => {
    fc.assert(
      fc.property(cakeArbitrary, (cake) => {
        const svg = renderSvg(cake, { hasBackdrop: true });
        const references = findMatches(svg, /(?:href="|"url\()#([\w-]+)/g);
        expect(findIds(svg)).toEqual(expect.arrayContaining(references));
      }),
    );
  });

  test('renders deterministically', () => {
    fc.assert(
      fc.property(cakeArbitrary, seedArbitrary, (cake, seed) => {
        expect(renderCakeSvg(cake, { seed })).toBe(renderCakeSvg(cake, { seed }));
      }),
      { numRuns: 20 },
    );
  });
});

describe('choices', () => {
  const colors = ['#f4a6b8', '#a8d8ea', '#b81d52', '#336644'];

  test.each([
    ['size', sizes],
    ['shape', shapes],
    ['tiers', [1, 2, 3, 4]],
    ['flavor', suggestedFlavors],
    ['frosting', [null, ...frostings]],
    ['decorations', [[], ...decorations.map((decoration) => [decoration])]],
    ['colors', [0, 1, 2, 3, 4].map((colorCount) => colors.slice(0, colorCount))],
    ['message', ['', 'Hello', 'Happy birthday']],
  ])('each value of %s gives a different image', async (field, values) => {
    const images = await Promise.all(values.map((value) => renderPixels({ [field]: value })));
    expect(new Set(images).size).toBe(values.length);
  });

  test('each decoration is visible among all the others', async () => {
    const subsets = decorations.map((omitted) => decorations.filter((name) => name !== omitted));
    const images = await Promise.all(
      subsets.map((subset) => renderPixels({ decorations: subset })),
    );
    expect(images).not.toContain(await renderPixels({ decorations: [...decorations] }));
  });

  test('each seed gives a different image', async () => {
    const images = await Promise.all([0, 1, 2, 3].map((seed) => renderPixels({}, { seed })));
    expect(new Set(images).size).toBe(4);
  });

  test.each([
    ['Belgian chocolate truffle', 'Chocolate'],
    ['BLACKFOREST', 'Black Forest'],
    ['ras malai', 'Rasmalai'],
    ['चॉकलेट', 'Chocolate'],
    ['Paan', 'Vanilla'],
  ])('the flavor "%s" is drawn as %s', (flavor, expectedFlavor) => {
    expect(renderSvg({ flavor })).toBe(renderSvg({ flavor: expectedFlavor }));
  });
});

describe('the message', () => {
  const getLayout = (message: string) => createSketch(createCake({ message })).message;

  test('stays text when it contains markup', () => {
    expect(renderSvg({ message: `<a>&"'` })).toContain('>&#60;a&#62;&#38;&#34;&#39;</text>');
  });

  test('loses no character when it wraps', () => {
    const removeSpaces = (text: string) => text.replace(/\s/g, '');
    fc.assert(
      fc.property(messageArbitrary, (message) => {
        const lines = getLayout(message)?.lines ?? [];
        expect(removeSpaces(lines.join(''))).toBe(removeSpaces(message));
      }),
    );
  });

  test('wraps between words', () => {
    expect(getLayout('Happy anniversary')?.lines).toEqual(['Happy', 'anniversary']);
  });

  test('does not wrap inside a joined emoji', () => {
    const cook = '👩‍🍳';
    expect(getLayout(cook.repeat(9))?.lines).toEqual(Array(3).fill(cook.repeat(3)));
  });

  test.each([
    'Happy 25th anniversary, Mummy and Papa!!',
    'W'.repeat(cakeLimits.message),
    'जन्मदिन की हार्दिक शुभकामनाएँ',
    'இனிய பிறந்தநாள் வாழ்த்துக்கள்',
    'سالگرہ مبارک ہو',
    '🎂'.repeat(20),
  ])('"%s" is narrower than its plaque', async (message) => {
    const textOnlySvg = renderSvg({ message }).replace(/<defs>.*?(?=<text)/, '');
    const { left, right } = await getPaintedBounds(textOnlySvg);
    expect(right - left).toBeLessThan(getLayout(message)!.width);
  });
});

test('two different cakes share no id', () => {
  const mangoIds = findIds(renderCakeSvg(createCake({ flavor: 'Mango' })));
  const coffeeIds = findIds(renderCakeSvg(createCake({ flavor: 'Coffee' })));
  expect(mangoIds.filter((id) => coffeeIds.includes(id))).toEqual([]);
});

test('isSameNode agrees with deep equality', () => {
  const getNodes = (cake: Cake) => createSketch(cake, { idPrefix: 'test' }).nodes;
  fc.assert(
    fc.property(cakeArbitrary, colorArbitrary, (cake, color) => {
      const recoloredNodes = getNodes({ ...cake, colors: [color] });
      for (const [index, node] of getNodes(cake).entries()) {
        const recoloredNode = recoloredNodes[index]!;
        expect(isSameNode(node, recoloredNode)).toBe(isDeepStrictEqual(node, recoloredNode));
      }
    }),
    { numRuns: 20 },
  );
});

test('the backdrop is opaque', async () => {
  const { isOpaque } = await sharp(Buffer.from(renderSvg({}, { hasBackdrop: true }))).stats();
  expect(isOpaque).toBe(true);
});
