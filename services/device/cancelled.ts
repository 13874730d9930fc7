/** For `catch`: some native dialogs report that the user closed them by throwing an error with one of these codes. */
export const nullIfCancelled =
  (...codes: string[]) =>
  (error: { code?: string }) => {
    if (error.code && codes.includes(error.code)) return null;
    throw error;
  };
