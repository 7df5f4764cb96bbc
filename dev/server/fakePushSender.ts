import type { Router } from 'express';
import type { PushSender } from '../../backend/src/live/pushSender';

export const choosePushSender = (_tools: Router) => (production: PushSender) => production;
