import { workerDb } from '../utils/workerDb';
import { listPageJson, syncPageJson, type ListPageJob, type SyncPageJob } from './recordPages';

export const syncPage = (job: SyncPageJob) => syncPageJson(workerDb, job);
export const listPage = (job: ListPageJob) => listPageJson(workerDb, job);
