import type { z } from 'zod';

import { faultsByField } from '@/rules/typed';
import { Refusal } from '@/utils/refusal';

/** The values as they are stored, or a refusal that names the first bad field. */
export function checked<Output>(rules: z.ZodType<Output>, values: object) {
  const result = rules.safeParse(values);
  if (result.success) return result.data;
  const [field, fault] = Object.entries(faultsByField(result.error))[0]!;
  throw new Refusal(fault.key, { field, values: fault.values });
}
