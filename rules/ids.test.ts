import { idRule } from '@/schema/columns';

import { datedId } from './ids';

test('a dated id is a UUID that begins with its date, and is the same on every phone and in every release', () => {
  expect(idRule().parse(datedId('2027-01-20', 'milk', 'cow', 'am'))).toBe('20270120-d7b7-555a-b326-94ef6387ba62');
});
