import { id } from '@licol/domain/common/fields';
import { createPool, migrate, type Db } from '../config/db';
import { readSettings, SetupError } from '../config/settings';
import { dismissReports, listReported } from '../models/moderation';
import { removeComment } from '../models/rideReactions';
import { removeAnyRide } from '../models/rides';
import { dismissNoteReports, listReportedNotes, takeNoteDown } from '../models/sharedNotes';
import { runCommand } from '../utils/runCommand';

const USAGE = 'Usage: npm run moderate [-- list | remove ID | dismiss ID]';
const SHOWN_CHARACTERS = 500;

const entry = (heading: string, each: { author: string; text: string; reports: number; reasons?: string }) =>
  [
    heading,
    `  by ${each.author}; reports: ${each.reports}${each.reasons ? ` (${each.reasons})` : ''}`,
    // Riders' text must not drive the operator's terminal.
    `  ${each.text.slice(0, SHOWN_CHARACTERS).replace(/\p{C}+/gu, ' ')}`,
  ].join('\n');

async function list(db: Db) {
  const entries = [
    ...(await listReported(db)).map((each) =>
      entry(`${each.kind} ${each.id}${each.kind === 'comment' ? ` on ride ${each.rideId}` : ''}`, each),
    ),
    ...(await listReportedNotes(db)).map((each) => entry(`note ${each.id}`, each)),
  ];
  return entries.join('\n\n') || 'Nothing is reported.';
}

async function settle(db: Db, action: string, typedId: string | undefined) {
  const contentId = id.safeParse(typedId).data;
  if (!contentId || !['remove', 'dismiss'].includes(action)) throw new SetupError(USAGE);
  if (action === 'dismiss') {
    if ((await dismissReports(db, contentId)) || (await dismissNoteReports(db, contentId)))
      return 'The reports are dismissed.';
    throw new SetupError(`There is no report on ${contentId}.`);
  }
  if (await removeComment(db, contentId)) return 'The comment is removed.';
  if (await removeAnyRide(db, contentId)) return 'The ride is removed.';
  if (await takeNoteDown(db, contentId)) return 'The note is no longer shared.';
  throw new SetupError(`There is no ride, comment or note ${contentId}.`);
}

await runCommand(async () => {
  const [action = 'list', typedId] = process.argv.slice(2);
  const db = createPool(readSettings(process.env).DATABASE_URL);
  await migrate(db);
  console.log(await (action === 'list' ? list(db) : settle(db, action, typedId)));
  await db.end();
});
