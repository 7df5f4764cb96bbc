import { pino, type DestinationStream, type Logger } from 'pino';

export const createLogger = (
  level: string,
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger =>
  pino(
    {
      level,
      // A database error's other properties quote the row, which may hold a position.
      serializers: { err: ({ stack, code }: NodeJS.ErrnoException) => ({ code, stack }) },
    },
    destination,
  );
