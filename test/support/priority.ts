import { getPriority, setPriority } from 'node:os';

// A server's threads run far below its main one, and the other tests would starve them. Nothing can go below 19.
setPriority(Math.max(getPriority(), 14));
