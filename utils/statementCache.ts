/** Keeps the most recently used prepared statements. */
export function createStatementCache<Statement>(
  prepare: (sql: string) => Statement,
  release?: (statement: Statement) => void,
  limit = 200,
) {
  const statements = new Map<string, Statement>();

  function drop(sql: string) {
    const statement = statements.get(sql);
    statements.delete(sql);
    if (statement) release?.(statement);
  }

  return {
    get(sql: string) {
      // Many pragmas act when they are prepared.
      if (/^\s*pragma\b/i.test(sql)) drop(sql);
      const statement = statements.get(sql) ?? prepare(sql);
      statements.delete(sql);
      statements.set(sql, statement);
      if (statements.size > limit) drop(statements.keys().next().value!);
      return statement;
    },
    drop,
    clear: () => [...statements.keys()].forEach(drop),
  };
}
