/** Addresses that stay as they are when a screen is renamed. */
const FIXED_PATHS: Record<string, string> = { ReviewItems: 'doubts' };

/** A screen's address in the browser: `LoanForm` is at `loan-form`. */
export const routePath = (name: string) => FIXED_PATHS[name] ?? name.replace(/\B[A-Z]/g, '-$&').toLowerCase();
