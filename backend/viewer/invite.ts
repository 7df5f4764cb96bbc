import { show, showMessage, texts, token } from './page';

async function showInvitation() {
  const path = `invitations/${encodeURIComponent(token)}`;
  const response = await fetch(`api/${path}`);
  if (!response.ok) return showMessage(response.status === 404 ? texts.invitationGone : texts.unreachable);
  showMessage(texts.invitation(((await response.json()) as { riderName: string }).riderName));
  show('open', texts.openApp, `licol://${path}`);
}

showMessage(texts.connecting);
showInvitation().catch(() => showMessage(texts.unreachable));
