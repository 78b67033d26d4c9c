import type {Context} from '../area';

const FILES_AT_ONCE = 20;

/** Deletes the files that no record holds and whose time is up. */
export async function deleteDiscarded({db, files}: Context): Promise<void> {
  const now = Date.now();
  for (;;) {
    // The rows go first, so that no record can take hold of a file that is about to go.
    const rows = await db.write(({sql}) => {
      const due = sql.selectFrom('media').select('id').where('discardAt', '<=', now);
      return sql
        .deleteFrom('media')
        .where('id', 'in', due.limit(FILES_AT_ONCE))
        .where('discardAt', '<=', now)
        .returningAll()
        .execute();
    });
    if (rows.length === 0) {
      return;
    }
    try {
      await Promise.all(rows.map(row => files.remove(row.id)));
    } catch (error) {
      // Without its row, a file would never be tried again.
      await db.write(({sql}) =>
        sql
          .insertInto('media')
          .values(rows)
          .onConflict(clash => clash.doNothing())
          .execute(),
      );
      throw error;
    }
  }
}
