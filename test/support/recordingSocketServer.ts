import { createServer, request as forward } from 'node:http';
import { Server } from 'socket.io';
import { onTestFinished } from 'vitest';
import { listen } from '../../backend/src/startServer';

/** A Socket.IO server that records the events it is sent. It stands in front of `server`, which gets the HTTP calls. */
export async function startRecordingSocketServer(server) {
  const events: { name: string; payload: any }[] = [];
  const requests: string[] = [];
  const front = createServer((request, response) => {
    const { method, url, headers } = request;
    requests.push(`${method} ${url}`);
    const passed = forward(server.url + url, { method, headers }, (answer) =>
      answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
    );
    request.pipe(passed).on('error', () => response.destroy());
  });
  const io = new Server(front);
  io.on('connection', (socket) =>
    socket.onAny((name, payload, answer) => {
      events.push({ name, payload });
      answer('stored');
    }),
  );
  const port = await listen(front, 0, 'localhost');
  onTestFinished(() => io.close());
  /** Empty until an app is connected, and knows it. */
  const ping = () => io.timeout(5000).emitWithAck('push', { title: 'Ping', body: '', link: '' });
  return { url: `http://localhost:${port}`, events, requests, ping };
}
