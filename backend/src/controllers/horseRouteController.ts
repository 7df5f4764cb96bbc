import { boxAround } from '@licol/domain/common/mercator';
import { parseInput } from '@licol/domain/common/validation';
import { horseRoutesQuery } from '@licol/domain/places/horseRoute';
import type { RequestHandler } from 'express';
import { horseRoutesJson } from '../models/horseRoutes';
import type { Services } from '../services';

export const horseRouteController =
  ({ db }: Services): RequestHandler =>
  async (request, response) => {
    const query = parseInput(horseRoutesQuery, request.query);
    const items = await horseRoutesJson(db, boxAround(query, query.radius));
    response.type('json').send(`{"items":${items},"nextCursor":null}`);
  };
