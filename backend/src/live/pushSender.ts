export interface PushSender {
  send(userId: string, title: string, body: string, link: string): Promise<{ status: 'ok' | 'failed' }>;
}
