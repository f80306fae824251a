/**
 * `value IN (subquery)` as a hash lookup. Queue tables are usually empty when analysed, so the planner
 * would choose a nested loop, which is quadratic during a burst. `IS TRUE` prevents that join.
 */
export const buildHashedInSql = (value: string, subquery: string) =>
  `(${value} IN (${subquery})) IS TRUE`;
