import { randomUUID } from 'node:crypto';
import { createPool, migrate } from '../../backend/src/config/db';
import { asAdministrator, createDatabaseIfMissing, databaseUrl } from '../../dev/server/database';

/** Migrates one database for the whole run, and names it in TEMPLATE_DATABASE. Copying it is six times quicker. */
export default async function migratedTemplate() {
  const name = `licol_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabaseIfMissing(databaseUrl(name));
  const db = createPool(databaseUrl(name), 1);
  await migrate(db).finally(() => db.end());
  process.env.TEMPLATE_DATABASE = name;
  return async () => void (await asAdministrator((admin) => admin.query(`DROP DATABASE ${name}`)));
}
