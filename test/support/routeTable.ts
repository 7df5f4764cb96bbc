import { fullAccount } from './fullAccount';
import { accountCalls } from './routeCalls/account';
import { careLinkCalls } from './routeCalls/careLinks';
import { historyCalls } from './routeCalls/history';
import { mapCalls } from './routeCalls/map';
import { placeCalls } from './routeCalls/place';
import { recordCalls } from './routeCalls/record';
import { rideCalls } from './routeCalls/ride';
import { safetyCalls } from './routeCalls/safety';
import { sharingCalls } from './routeCalls/sharing';

const AREAS = [
  mapCalls,
  placeCalls,
  historyCalls,
  sharingCalls,
  careLinkCalls,
  safetyCalls,
  rideCalls,
  recordCalls,
  accountCalls,
];

/** A valid call to every route, aimed at one owner's things, in an order in which the owner can make them all. */
export async function routeTable(server) {
  const [owner, friend] = [await fullAccount(server), await fullAccount(server)];
  const areas = [];
  for (const callsOf of AREAS) areas.push(await callsOf(owner, friend));
  const calls = [...areas.flatMap((area) => area.calls), ...areas.flatMap((area) => area.removals)];
  return { owner, calls: calls.map(([route, answers, input]: any) => ({ route, answers, ...input })) };
}

export function makeCall(client, { route, params, query, body, csv, file }: any) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const pairs = Object.entries(query ?? {}).flatMap(([name, value]) =>
    [value].flat().map((each) => [name, String(each)]),
  );
  const url = `${path}?${new URLSearchParams(pairs)}`;
  if (file !== undefined) return client.upload(url, file);
  return client[method.toLowerCase()](url, csv ?? body, {
    'Content-Type': csv ? 'text/csv' : 'application/json',
  });
}
