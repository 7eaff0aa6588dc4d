import express, { type RequestHandler, type Response } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context';
import type { Session } from '../db/sessions';

export interface CallerByAccess {
  user: Session;
  feed: { clubId: string };
  public: object;
}
export type Access = keyof CallerByAccess;

/** `middleware` reads the request stream into request.body. It runs after authentication. */
export interface BodyParser {
  contentType: string;
  middleware: RequestHandler;
}

export function createJsonBodyParser(limit: string): BodyParser {
  return { contentType: 'application/json', middleware: express.json({ limit }) };
}

/** Returned by a handler that writes something other than a JSON-serializable value. */
export class CustomResponse {
  constructor(readonly send: (response: Response) => void) {}
}

/** Sends JSON that PostgreSQL already serialized. */
export function createJsonTextResponse(json: string): CustomResponse {
  return new CustomResponse((response) => response.type('json').send(json));
}

export interface Route<
  RouteAccess extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** Defaults to "user", so a route is closed unless it declares otherwise. */
  access?: RouteAccess;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Defaults to JSON of at most 100 kB. */
  bodyParser?: BodyParser;
  response?: z.ZodType<Result>;
  /** Defaults to 200, or to 204 when the handler returns nothing. */
  status?: number;
  handle(
    request: { params: Params; query: Query; body: Body; ip: string } & CallerByAccess[RouteAccess],
    context: AppContext,
  ): Promise<NoInfer<Result> | CustomResponse> | NoInfer<Result> | CustomResponse;
}

/** Infers the handler's argument and result types from the route's schemas. */
export function defineRoute<
  RouteAccess extends Access = 'user',
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(route: Route<RouteAccess, Params, Query, Body, Result>): Route {
  return route;
}
