import fc from 'fast-check';
import { v5 } from 'uuid';

import { idRule } from '@/schema/columns';

import { datedId, derivedId } from './ids';

test('a derived id is the standard UUID of version 5, for a key of any length and script', () => {
  const part = fc.oneof(fc.string({ unit: 'binary', maxLength: 80 }), fc.string({ maxLength: 80 }), fc.nat());
  fc.assert(
    fc.property(fc.array(part), (key) => {
      expect(derivedId(...key)).toBe(v5(JSON.stringify(key), '5c0f3b1e-7a54-4d2b-9b6e-53757661646a'));
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('a dated id is a UUID that begins with its date, and is the same on every phone and in every release', () => {
  expect(idRule().parse(datedId('2027-01-20', 'milk', 'cow', 'am'))).toBe('20270120-d7b7-555a-b326-94ef6387ba62');
});
