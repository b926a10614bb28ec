// Kept as a list, because `updatedAt` shows neither a deletion nor what a merge brought in.

export const noteChanged = (sql, kind, ids) =>
  sql.run('INSERT OR IGNORE INTO changedSinceBackup SELECT ?, value FROM json_each(?)', [
    kind,
    JSON.stringify(ids),
  ]);

export const forgetChanges = (sql) => sql.run('DELETE FROM changedSinceBackup');

export const countChanges = (sql) =>
  sql.first(`
    SELECT (SELECT count(*) FROM changedSinceBackup WHERE kind = 'moment') AS moments,
           (SELECT count(*) FROM changedSinceBackup WHERE kind = 'category') AS categories`);
