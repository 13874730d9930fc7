/** Keeps the most recently used prepared statements. */
export function createStatementCache<Statement>(
  prepare: (sql: string) => Statement,
  release?: (statement: Statement) => void,
  limit = 200,
): (sql: string) => Statement {
  const statements = new Map<string, Statement>();
  return (sql) => {
    const statement = statements.get(sql) ?? prepare(sql);
    statements.delete(sql);
    statements.set(sql, statement);
    for (const [oldestSql, oldest] of statements) {
      if (statements.size <= limit) break;
      statements.delete(oldestSql);
      release?.(oldest);
    }
    return statement;
  };
}

/** Many pragmas act when they are prepared, so none may be kept. */
export const isPragma = (sql: string) => /^\s*pragma\b/i.test(sql);
