import { InvalidInput } from '@licol/domain/common/validation';
import type { MemberRole } from '@licol/domain/sharing/roles';
import type { Author } from '@licol/domain/sharing/signature';
import type { CoreServices } from '../coreServices';
import { writeAccounts, type Accounts, type AccountsWork, type AccountWrite } from '../models/accountWrites';
import type { Arrival, SentEdit, Writer } from '../models/editOrigin';
import { idsNamedBy, type Sender } from '../models/editRouting';
import { membershipsOf } from '../models/horseMembers';
import { applyEdits } from '../models/recordEdits';
import { findRecords } from '../models/records';
import { forgetCopies, readyCopies } from '../models/waitingCopies';
import { HttpError } from '../utils/httpError';

const COPIES_AT_ONCE = 250;

type Phone = Partial<Arrival>;

async function writeAndNudge<Result>(services: CoreServices, accounts: Accounts, work: AccountsWork<Result>) {
  const written = await writeAccounts(services.db, accounts, work);
  const userIds = [...written.ownerIds, ...written.fed.map(({ userId }) => userId)];
  if (written.fed.length > 0) await services.accountEvents.emit('recordsChanged', { userIds });
  return written;
}

export const ownWriter = ({ clock, settings }: CoreServices, write: AccountWrite): Writer => ({
  write,
  role: 'owner',
  author: { id: write.ownerId, name: write.ownerName },
  now: clock.now(),
  storageDir: settings.STORAGE_DIR,
});

/** Roles are read under the owners' locks, so a removal and a member's write never cross. */
const asSender =
  <Result>(
    services: CoreServices,
    phone: Phone,
    work: (sender: Sender) => Promise<Result>,
  ): AccountsWork<Result> =>
  async (write, others) => {
    const own = { ...ownWriter(services, write), ...phone };
    const memberships = others.size > 0 ? await membershipsOf(write.db, write.ownerId, own.now) : [];
    const byHorse = new Map<string, Writer>();
    for (const { ownerId, horseId, role } of memberships) {
      const owner = others.get(ownerId);
      if (owner) byHorse.set(horseId, { ...own, role, write: { ...owner, onlyHorseId: horseId } });
    }
    return work({ own, byHorse });
  };

/** A copy that is refused is dropped alone. */
async function applyWaitingCopies(services: CoreServices, callerId: string) {
  const { db, clock, log } = services;
  for (let limit = COPIES_AT_ONCE; ;) {
    const copies = await readyCopies(db, callerId, clock.now(), limit);
    const [edits, positions] = [
      copies.map(({ edit }) => ({ ...edit, hasWaited: true })),
      copies.map(({ position }) => position),
    ];
    if (copies.length === 0) return;
    try {
      const work = asSender(services, {}, (sender) => applyEdits(sender, edits));
      await writeAndNudge(services, { callerId, recordIds: idsNamedBy(edits) }, work);
      limit = Math.min(COPIES_AT_ONCE, limit * 2);
    } catch (err) {
      if (!(err instanceof InvalidInput || (err instanceof HttpError && err.status < 500))) throw err;
      limit = Math.ceil(copies.length / 2);
      if (copies.length > 1) continue;
      log.warn({ err }, 'a member’s copy was refused');
    }
    await forgetCopies(db, callerId, positions);
  }
}

/** A write that members may see. Their open phones are told to pull once it is committed. */
export async function writeShared<Result>(
  services: CoreServices,
  accounts: Accounts,
  work: AccountsWork<Result>,
) {
  const { result, fed } = await writeAndNudge(services, accounts, work);
  for (const { userId } of fed.filter(({ hasWaitingCopies }) => hasWaitingCopies))
    await applyWaitingCopies(services, userId).catch((err: unknown) =>
      services.log.error({ err }, 'copies still wait'),
    );
  return result;
}

/** Runs `work` with the locks and the roles that an account's edits need. It passes them to `applyEdits`. */
export const sendingEdits = <Result>(
  services: CoreServices,
  { callerId, edits, ...phone }: Phone & { callerId: string; edits: SentEdit[] },
  work: (sender: Sender) => Promise<Result>,
) =>
  writeShared(
    services,
    { callerId, recordIds: idsNamedBy(edits) },
    asSender(services, { ...phone, now: services.clock.now() }, work),
  );

/** Someone with no account, whom an owner lets write to some horses. */
export interface Guest {
  ownerId: string;
  horseIds: readonly string[];
  role: MemberRole;
  author: Author;
}

export async function applyGuestEdits(
  services: CoreServices,
  { ownerId, horseIds, role, author }: Guest,
  edits: SentEdit[],
) {
  const work = asSender(services, {}, async ({ own: owner }) => {
    const own = { ...owner, role, author };
    const horses = await findRecords(own.write.db, ownerId, 'horses', [...horseIds]);
    const byHorse = new Map(
      horses.map(({ id }) => [id, { ...own, write: { ...own.write, onlyHorseId: id } }]),
    );
    return applyEdits({ own, byHorse }, edits);
  });
  const changes = await writeShared(services, { callerId: ownerId }, work);
  await services.accountEvents.emit('recordsChanged', { userIds: [ownerId] });
  return changes;
}
