import path from 'node:path';
import { createPool, migrate, type Db } from '../config/db';
import { fromCommandFolder, readSettings, SetupError } from '../config/settings';
import { dataFilesIn, isFolder, refuseNamesakes } from '../importer/dataFolder';
import { importFile } from '../importer/importFile';
import { removeSource } from '../importer/importSource';
import { runCommand } from '../utils/runCommand';

const USAGE =
  'Usage: npm run import -- [--force] FILE_OR_FOLDER...   or   npm run import -- --remove FILE_NAME...';
const PROGRESS_EVERY_MS = 5000;

function filesAt(typed: string): string[] {
  const target = fromCommandFolder(typed);
  const files = isFolder(target) ? dataFilesIn(target) : [target];
  if (files.length === 0) throw new SetupError(`${target} holds no file to import.`);
  return files;
}

async function importAndTell(db: Db, file: string, force: boolean) {
  const startedAt = performance.now();
  const tell = (news: string) =>
    console.log(`${path.basename(file)}: ${news} (${((performance.now() - startedAt) / 1000).toFixed(1)} s)`);
  let step = 'reading';
  const ticker = setInterval(() => tell(`${step}…`), PROGRESS_EVERY_MS);
  try {
    const counts = await importFile(db, file, { force, onProgress: (latest) => (step = latest) });
    const found = Object.entries(counts!).filter(([, count], index) => count > 0 || index === 0);
    tell(found.map(([what, count]) => `${what} ${count.toLocaleString('en')}`).join('; '));
  } finally {
    clearInterval(ticker);
  }
}

async function removeAndTell(db: Db, file: string) {
  const name = path.basename(file);
  if (!(await removeSource(db, name))) throw new SetupError(`No file named ${name} was imported.`);
  console.log(`${name}: removed`);
}

await runCommand(async () => {
  const removing = process.argv[2] === '--remove';
  const force = process.argv.includes('--force');
  const typed = process.argv.slice(removing ? 3 : 2).filter((word) => word !== '--force');
  if (typed.length === 0 || typed.some((word) => word.startsWith('-'))) throw new SetupError(USAGE);
  const files = removing ? typed : typed.flatMap(filesAt);
  refuseNamesakes(files);

  const db = createPool(readSettings(process.env).DATABASE_URL);
  await migrate(db);
  for (const file of files) {
    await (removing ? removeAndTell(db, file) : importAndTell(db, file, force)).catch((error: unknown) => {
      if (!(error instanceof SetupError)) throw error;
      console.error(error.message);
      process.exitCode = 1;
    });
  }
  await db.end();
});
