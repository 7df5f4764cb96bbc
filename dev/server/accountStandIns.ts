import type { Router } from 'express';
import { startMailInbox } from './mailInbox';
import { startSignInProvider } from './signInProvider';

/** Starts the local mail inbox and sign-in provider, and returns the settings that point the server at them. */
export async function startAccountStandIns(
  tools: Router,
  { serverUrl, appUrl }: { serverUrl: string; appUrl: string },
) {
  const inbox = await startMailInbox();
  tools.get('/mail', (_request, response) => response.json(inbox.mails));
  // An identity belongs to its provider's address, so that address stays the same from run to run.
  const provider = await startSignInProvider(Number(new URL(serverUrl).port) + 90);
  provider.serve(serverUrl);
  return { ...inbox.settings, ...provider.settings, AUTH_RETURN_URLS: `${appUrl}/signed-in.html` };
}
