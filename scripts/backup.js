// Copies DATA_DIR to the folder that is named, while the server runs or not.
import path from 'node:path';
import { backUp } from '../server/db/backup.js';

async function run([folder, ...extra], { DATA_DIR, INIT_CWD = '.' }) {
  if (!folder || extra.length > 0) throw new Error('Name one folder, as in "npm run backup -- FOLDER".');
  if (!DATA_DIR) throw new Error('DATA_DIR must name the folder to copy.');
  // npm runs scripts in the project's folder, and says in INIT_CWD where it was called.
  const target = path.resolve(INIT_CWD, folder);
  const { files, lost } = await backUp(DATA_DIR, target);
  console.log(`Backed up the database and its files (${files}) to ${target}`);
  if (lost.length === 0) return;
  console.error(['These files are missing from DATA_DIR/media, and so from the backup:', ...lost].join('\n  - '));
  process.exitCode = 2;
}

process.umask(0o077);
try {
  await run(process.argv.slice(2), process.env);
} catch (error) {
  console.error(`No backup was made. ${error.message}`);
  process.exitCode = 1;
}
