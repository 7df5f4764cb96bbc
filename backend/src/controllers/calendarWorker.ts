import type { Language } from '@licol/domain/common/language';
import { careCalendar } from '@licol/domain/history/careCalendar';
import type { CollectionName } from '@licol/domain/records/collections';
import { listVisible, readerFor } from '../models/visibleRecords';
import { workerDb } from '../utils/workerDb';

interface FeedJob {
  userId: string;
  language: Language;
  zone: string;
  now: number;
}

export default async function writeFeed({ userId, ...options }: FeedJob) {
  const reader = await readerFor(workerDb, userId, options.now);
  const list = <Name extends CollectionName>(name: Name) => listVisible(workerDb, reader, name);
  const sources = {
    horses: await list('horses'),
    practitioners: await list('practitioners'),
    careEvents: await list('careEvents'),
    routines: await list('routines'),
    competitionProfiles: await list('competitionProfiles'),
  };
  return careCalendar(sources, { ...options, as: 'feed' }).text;
}
