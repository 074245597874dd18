/** Maps each rule to SQL that returns the rows which break it. */
export type Invariants = Record<string, string>;

/** Returns the rows that one query returns more often than the other, labelled with the problem. */
export function selectDifferences(expectedQuery: string, actualQuery: string): string {
  return `with expected as (${expectedQuery}), actual as (${actualQuery})
    select 'missing' as problem, * from (table expected except all table actual) missing
    union all select 'unexpected', * from (table actual except all table expected) unexpected`;
}
