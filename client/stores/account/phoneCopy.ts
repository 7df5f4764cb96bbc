import type { User } from '@licol/domain/account/account';
import { PROFILE_RULES } from '@licol/domain/records/sync';
import { pick } from 'es-toolkit/object';
import type { Devices } from '../../device/devices';
import type { Database, Statement } from '../../device/storage';
import { createSavedValues } from '../savedValues';
import { PROFILE_KEY } from '../sync/profile';
import { LINK_KEY, type LinkState } from '../sync/serverLink';

const FOLDER_KEY = 'folder';

/** Where an account's files go. A copy that was carried over keeps its first folder. */
export const folderOf = async (database: Database, ownerKey: string) =>
  (await createSavedValues(database, ownerKey).read<string>(FOLDER_KEY)) ?? `accounts/${ownerKey}`;

const accountTables = (database: Database) =>
  database.read<{ name: string }>(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'account_id'`,
  );

export async function erasePhoneCopy(
  { database, files }: Pick<Devices, 'database' | 'files'>,
  ownerKey: string,
) {
  await files.remove(await folderOf(database, ownerKey));
  await database.write(
    (await accountTables(database)).map(({ name }): Statement => [
      `DELETE FROM "${name}" WHERE account_id = ?`,
      ownerKey,
    ]),
  );
}

/**
 * The id of an earlier account with this address whose copy is on the phone, unless this one already has its own.
 * An address has one account at a time, so the server no longer has that one.
 */
export async function findEarlierCopy(database: Database, { id, email }: User) {
  const copies = await database.read<{ id: string }>(
    `SELECT account_id AS id FROM saved_values WHERE key = ? AND value ->> 'email' = ? ORDER BY rowid DESC`,
    PROFILE_KEY,
    email,
  );
  return copies.some((copy) => copy.id === id) ? undefined : copies[0]?.id;
}

/** Hands a copy to a new account. The first sync then sends it all, as after any restore. */
export async function carryPhoneCopy(
  { database, system }: Pick<Devices, 'database' | 'system'>,
  earlierId: string,
  user: User,
) {
  const saved = createSavedValues(database, user.id);
  const earlier = await createSavedValues(database, earlierId).read<Record<string, unknown>>(PROFILE_KEY);
  const chosen = { ...pick(earlier!, PROFILE_RULES.fields), displayName: user.displayName };
  await database.write([
    ...(await accountTables(database)).map(({ name }): Statement => [
      `UPDATE OR REPLACE "${name}" SET account_id = ? WHERE account_id = ?`,
      user.id,
      earlierId,
    ]),
    // Records that named the earlier account as their owner would pass for someone else's.
    ['UPDATE records SET record = replace(record, ?, ?) WHERE account_id = ?', earlierId, user.id, user.id],
    saved.statement(FOLDER_KEY, await folderOf(database, earlierId)),
    saved.statement(PROFILE_KEY, { ...user, ...chosen }),
    // A turn that the server never gave.
    saved.statement(LINK_KEY, { phoneId: system.newId(), turn: 1 } satisfies LinkState),
  ]);
}
