import { Mutex } from 'es-toolkit/promise';

export function oneAtATime() {
  const mutex = new Mutex();
  return async <Result>(work: () => Promise<Result>): Promise<Result> => {
    await mutex.acquire();
    try {
      return await work();
    } finally {
      mutex.release();
    }
  };
}
