import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

import { hashWithSecret } from '../auth/hashWithSecret';
import type { ServerContext } from '../context';

// The whole of an IPv4 address, and the /64 within which one IPv6 subscriber can pick any address.
const NETWORK_BYTE_COUNT = 8;

/** The rate limit key of the request's client. `request.ip` follows X-Forwarded-For only as TRUST_PROXY allows. */
export function getClientKey(context: ServerContext, { ip = '' }: Request): string {
  const network = ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, NETWORK_BYTE_COUNT).join('.') : ip;
  return hashWithSecret(context, network);
}
