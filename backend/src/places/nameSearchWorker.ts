import type { SearchQuery } from '@licol/domain/places/queries';
import { workerDb } from '../utils/workerDb';
import { searchNames } from './searchNames';

export default function nameSearchWorker(query: SearchQuery) {
  return searchNames(workerDb, query);
}
