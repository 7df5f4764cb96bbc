import type { IncomingMessage } from 'node:http';
import { isIPv6 } from 'node:net';

const GROUPS = 8;
const NETWORK_GROUPS = 4;

/** What limits count an address as. One subscriber holds a whole IPv6 /64, so that is one caller. */
export function callerAt(address = ''): string {
  if (!isIPv6(address) || address.includes('.')) return address.replace(/^::ffff:/i, '');
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(GROUPS - head.length - tail.length).fill('0'), ...tail];
  const network = groups.slice(0, NETWORK_GROUPS).map((group) => parseInt(group, 16).toString(16));
  return `${network.join(':')}::/64`;
}

/** For a request that Express does not see, such as a socket's. `proxies` is the TRUST_PROXY setting. */
export function callerBehind(proxies: number, { headers, socket }: IncomingMessage): string {
  const forwarded = String(headers['x-forwarded-for'] ?? '')
    .split(/[\s,]+/)
    .filter(Boolean);
  return callerAt([...forwarded, socket.remoteAddress].slice(-1 - proxies)[0]);
}
