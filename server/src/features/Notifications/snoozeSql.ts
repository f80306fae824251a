/** Joins a table that has a `site_id` to its organisation's `snooze_until`. */
export const WITH_SNOOZE = `JOIN sites ON sites.id = site_id
  JOIN organisations ON organisations.id = sites.org_id`;

export const IS_SNOOZED = 'coalesce(snooze_until > $now, false)';

/** SQL for when the first row of a table will be both due and clear of any snooze. */
export const firstDueSql = (table: string, dueAt: string, filter = 'true') =>
  `SELECT min(greatest(${dueAt}, (
     SELECT snooze_until FROM organisations WHERE id = (SELECT org_id FROM sites WHERE id = site_id))))
   FROM ${table} WHERE ${dueAt} IS NOT NULL AND ${filter}`;
