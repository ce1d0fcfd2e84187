import { openDatabase } from './db/open-database';
import { messageOf } from './log';
import { serve } from './serve';
import { readSettings } from './settings';

try {
  const settings = readSettings(process.env);
  const { db, close } = await openDatabase(settings, { onError: (error) => console.error(messageOf(error)) });
  await serve(settings, db, console).finally(close);
  process.exit(0);
} catch (error) {
  console.error(messageOf(error));
  process.exit(1);
}
