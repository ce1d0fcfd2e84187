import { parseArgs } from 'node:util';
import { checkBackup } from './backup/read-backup';
import { restoreBackup } from './backup/restore-backup';
import { writeBackup } from './backup/write-backup';
import type { Database } from './db/database';
import { openDatabase } from './db/open-database';
import { VERSION } from './installation';
import { messageOf } from './log';
import { databaseName, readSettings, type Settings } from './settings';
import { USAGE } from './usage';

const OPTIONS = { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } } as const;

async function withDatabase<T>(
  work: (db: Database, settings: Settings) => Promise<T>,
  { isBulkWork = false } = {},
): Promise<T> {
  const settings = readSettings(process.env);
  const onError = (error: unknown): void => console.error(`Database: ${messageOf(error)}`);
  const connection = await openDatabase(settings, { isBulkWork, onError });
  return work(connection.db, settings).finally(() => connection.close());
}

async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, strict: false });
  if (values.help) return console.info(USAGE);
  if (values.version) return console.info(VERSION);
  if (args.length === 0) {
    // The other commands start much faster without the HTTP stack.
    const { serve } = await import('./serve');
    return withDatabase((db, settings) => serve(settings, db, console));
  }

  const [command, file, ...extra] = positionals;
  const isFileCommand = command === 'backup' || command === 'restore';
  if (!isFileCommand || extra.length > 0 || Object.keys(values).length > 0) {
    throw new Error(`"${args.join(' ')}" is not understood. See earthworks-log --help.`);
  }
  if (!file) throw new Error(`Name the file: earthworks-log ${command} FILE`);

  if (command === 'backup') {
    const settings = readSettings(process.env);
    const rows = await writeBackup(settings, file);
    return console.info(`Backed up ${rows} rows from ${databaseName(settings)} to ${file}.`);
  }
  const header = await checkBackup(file);
  await withDatabase(
    async (db, settings) => {
      const { rows, moment } = await restoreBackup(db, file, header);
      console.info(`Restored ${rows} rows from ${file} into ${databaseName(settings)}.`);
      console.info(`The records are as they were at ${moment}.`);
    },
    { isBulkWork: true },
  );
}

try {
  await run(process.argv.slice(2));
  process.exit(0);
} catch (error) {
  console.error(messageOf(error));
  process.exit(1);
}
