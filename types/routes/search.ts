export type SearchRoutes = {
  /** With a table, only its records are searched, and all of them show. */
  Search: { text?: string; table?: string } | undefined;
};
