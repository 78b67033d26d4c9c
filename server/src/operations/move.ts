import {refuseNewer} from '../db/open';
import {folderStore, openStore} from '../media/store';
import {SetupError, type Settings} from '../settings';
import {copyFiles, install, type Copied, type CopiedFiles, type Records} from './records';
import {withSqliteSnapshot} from './snapshot';

/** Copies the embedded database to PostgreSQL, and the media folder to the bucket if there is one. */
export async function moveToPostgres(settings: Settings): Promise<Copied> {
  if (!settings.databaseUrl) {
    throw new SetupError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  }
  const bringFiles = async (records: Records): Promise<CopiedFiles> =>
    settings.bucket
      ? copyFiles(records, await folderStore(settings.dataDir), await openStore(settings))
      : {files: 0, lost: []};
  const move = (records: Records): Promise<Copied> => {
    refuseNewer('database', records.migrations);
    return install(settings, records, () => bringFiles(records));
  };
  // A write taken during the move would stay behind.
  return withSqliteSnapshot(settings, move, {alone: true});
}
