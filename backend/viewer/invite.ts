import type { InvitationPreview } from '@licol/domain/sharing/invitation';
import { show, showMessage, texts, token } from './page';

async function showInvitation() {
  const path = `invitations/${encodeURIComponent(token)}`;
  const response = await fetch(`api/${path}`);
  if (!response.ok) return showMessage(response.status === 404 ? texts.invitationGone : texts.unreachable);
  const { riderName, horseNames, role } = (await response.json()) as InvitationPreview;
  showMessage(
    horseNames
      ? texts[role === 'owner' ? 'handOver' : 'horseInvitation'](riderName, horseNames.join(', '))
      : texts.invitation(riderName),
  );
  show('open', texts.openApp, `licol://${path}`);
}

showMessage(texts.connecting);
showInvitation().catch(() => showMessage(texts.unreachable));
