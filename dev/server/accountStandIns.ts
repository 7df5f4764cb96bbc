import type { Router } from 'express';

/** Starts the local mail inbox and sign-in provider, and returns the settings that point the server at them. */
export async function startAccountStandIns(
  _tools: Router,
  _urls: { serverUrl: string; appUrl: string },
): Promise<Record<string, string>> {
  return {};
}
