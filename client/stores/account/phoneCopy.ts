import type { Statement } from '../../device/storage';
import type { AccountBase } from '../accountBase';

export async function erasePhoneCopy({ devices: { database, files }, ownerKey, folder }: AccountBase) {
  const tables = await database.read<{ name: string }>(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'account_id'`,
  );
  await database.write(
    tables.map(({ name }): Statement => [`DELETE FROM "${name}" WHERE account_id = ?`, ownerKey]),
  );
  await files.remove(folder);
}
