import { id } from '@licol/domain/common/fields';
import { createPool, migrate, type Db } from '../config/db';
import { readSettings, SetupError } from '../config/settings';
import { dismissReports, listReported } from '../models/moderation';
import { removeComment } from '../models/rideReactions';
import { removeAnyRide } from '../models/rides';
import { dismissNoteReports, listReportedNotes, takeNoteDown } from '../models/sharedNotes';
import {
  approveSuggestion,
  dismissSuggestion,
  listSuggestions,
  removePlace,
  undoDecision,
} from '../places/review';
import { printable, runCommand } from '../utils/runCommand';

const USAGE =
  'Usage: npm run moderate [-- list | remove ID | dismiss ID | approve ID [TOWN] | unlist PLACE_ID | undo ID]';
const SHOWN_CHARACTERS = 500;

const entry = (heading: string, each: { author: string; text: string; reports: number; reasons?: string }) =>
  [
    heading,
    `  by ${each.author}; reports: ${each.reports}${each.reasons ? ` (${each.reasons})` : ''}`,
    `  ${printable(each.text.slice(0, SHOWN_CHARACTERS))}`,
  ].join('\n');

async function list(db: Db) {
  const entries = [
    ...(await listReported(db)).map((each) =>
      entry(`${each.kind} ${each.id}${each.kind === 'comment' ? ` on ride ${each.rideId}` : ''}`, each),
    ),
    ...(await listReportedNotes(db)).map((each) => entry(`note ${each.id}`, each)),
    ...(await listSuggestions(db)),
  ];
  return entries.join('\n\n') || 'Nothing is reported.';
}

async function settle(db: Db, action: string, [typedId, ...town]: string[]) {
  if (action === 'unlist' && typedId) return removePlace(db, typedId);
  const contentId = id.safeParse(typedId).data;
  if (!contentId || !['remove', 'dismiss', 'approve', 'undo'].includes(action)) throw new SetupError(USAGE);
  if (action === 'approve') return approveSuggestion(db, contentId, town.join(' '));
  if (action === 'undo') return undoDecision(db, contentId);
  if (action === 'dismiss') {
    if (await dismissSuggestion(db, contentId)) return 'The suggestion is dismissed.';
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
  const [action = 'list', ...words] = process.argv.slice(2);
  const db = createPool(readSettings(process.env).DATABASE_URL);
  await migrate(db);
  console.log(await (action === 'list' ? list(db) : settle(db, action, words)));
  await db.end();
});
