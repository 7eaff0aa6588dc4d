import { searchQuerySchema, searchResponseSchema } from '@marram/core';
import { defineRoute } from '../middleware/route';
import { searchCatalogue } from '../services/search/searchCatalogue';

export const searchRoutes = [
  defineRoute({
    method: 'get',
    path: '/search',
    summary: 'Search courses, clubs, places and postcodes by name',
    query: searchQuerySchema,
    response: searchResponseSchema,
    handle: ({ query }, { db }) => searchCatalogue(db, query),
  }),
];
