/** In a browser, `LoanForm` is at /loan-form. */
export const routePath = (name: string) => name.replace(/\B[A-Z]/g, '-$&').toLowerCase();
