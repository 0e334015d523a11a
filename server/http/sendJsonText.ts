import type { Response } from 'express';

/** For the hot routes. `response.json` would also parse the content type and check the request's freshness. */
export function sendJsonText(response: Response, json: string | Buffer): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8').end(json);
}
