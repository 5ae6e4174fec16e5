import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readFloors } from './levels';

test.each([
  [0, [0]],
  ['-1', [-1]],
  ['−2', [-2]],
  [' 02 ', [2]],
  ['0;1', [0, 1]],
  ['1; -1', [-1, 1]],
  [
    [0, '2'],
    [0, 2],
  ],
  ['0-2', [0, 1, 2]],
  ['-1-1', [-1, 0, 1]],
  ['-3--1', [-3, -2, -1]],
  ['-1;1-2', [-1, 1, 2]],
  ['0.5', [0, 1]],
  ['Planta baja', [0]],
  ['PB', [0]],
  ['Planta baixa', [0]],
  ['Ground Floor', [0]],
  ['Rez-de-chaussée', [0]],
  ['1st', [1]],
  ['2nd floor', [2]],
  ['Primera planta', [1]],
  ['Planta 1ª', [1]],
  ['3º', [3]],
  ['2n pis', [2]],
  ['Segon pis', [2]],
  ['L3', [3]],
  ['Level -1', [-1]],
  ['Sótano', [-1]],
  ['Sótano 2', [-2]],
  ['B2', [-2]],
  ['Lower ground', [-1]],
  ['P-1', [-1]],
  ['2. OG', [2]],
])('%j names the floors %j', (value, levels) => {
  expect(readFloors(value)?.levels).toEqual(levels);
});

test.each(['', 'roof', 'Hall 3', 'first second', '0-9999', true, { level: 1 }])(
  '%j names no floor',
  (value) => {
    expect(readFloors(value)).toBeUndefined();
  },
);

test('any range names exactly the floors between its ends', () => {
  const level = fc.integer({ min: -20, max: 20 });
  fc.assert(
    fc.property(level, fc.nat(20), (low, span) => {
      expect(readFloors(`${low}-${low + span}`)?.levels).toEqual(
        Array.from({ length: span + 1 }, (_, step) => low + step),
      );
    }),
    { seed: 1 },
  );
});
