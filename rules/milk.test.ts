import { isUnlikelyYield } from './milk';

it.each([
  ['45', '4.5', true],
  ['0.45', '4.5', true],
  ['5', '0.5', true],
  ['45', null, true],
  ['6', '4.5', false],
  ['0', '4.5', false],
  ['45', '40', false],
  ['12', null, false],
  ['4', '0', false],
])('%s litres after %s is unlikely: %s', (litres, yesterday, unlikely) => {
  expect(isUnlikelyYield(litres, yesterday)).toBe(unlikely);
});
