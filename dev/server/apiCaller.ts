import { randomUUID } from 'node:crypto';

export type ApiCaller = ReturnType<typeof apiCaller>;

/** Sample data goes in through the real API, like anyone's. */
export function apiCaller(serverUrl: string, token?: string) {
  async function call<Answer>(method: string, path: string, body?: object): Promise<Answer> {
    const response = await fetch(`${serverUrl}/api/${path}`, {
      method,
      body: JSON.stringify(body),
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${text}`);
    return JSON.parse(text || 'null') as Answer;
  }
  const create = (path: string, fields: object, id: string = randomUUID()) =>
    call('PUT', `${path}/${id}`, fields).then(() => id);
  return { call, create };
}
