import { rows, type Queryable } from '../config/db';

export const pingDatabase = (db: Queryable) => rows(db, 'SELECT 1');
