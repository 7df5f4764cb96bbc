import type { Push } from '@licol/domain/safety/notice';
import type { Router } from 'express';
import type { PushSender } from '../../backend/src/live/pushSender';

/** `real` hands the push on to the production sender. */
export type PushAnswer = 'real' | 'ok' | 'failed';

/** Keeps every push, and answers as it is told to. */
export function createFakePushSender(answer: PushAnswer, print?: (line: string) => void) {
  const fake = {
    answer,
    pushes: [] as (Push & { userId: string })[],
    choosePushSender: (production: PushSender): PushSender => ({
      async send(userId, title, body, link, cause) {
        fake.pushes.push({ userId, title, body, link });
        print?.(`Push: ${title}. ${body} ${link}`);
        return fake.answer === 'real'
          ? production.send(userId, title, body, link, cause)
          : { status: fake.answer };
      },
    }),
  };
  return fake;
}

/** For `npm run dev`: pushes are printed, and the panel sets the answer. */
export function choosePushSender(tools: Router) {
  const fake = createFakePushSender('real', console.log);
  tools.get('/push', (_request, response) => response.json({ answer: fake.answer }));
  tools.put('/push/:answer', (request, response) => {
    fake.answer = request.params.answer as PushAnswer;
    response.json({ answer: fake.answer });
  });
  return fake.choosePushSender;
}
