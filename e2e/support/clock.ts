import type { Page } from '@playwright/test';

import { button } from './steps';

/** Answers the question that follows a jump of the clock backwards, or of more than 120 days. */
export const confirmDate = (page: Page) => button(page, /^(Yes, the date is right|ஆம், தேதி சரி)$/).click();
