import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Who is calling. One IPv6 customer holds a whole /64, so that counts as one client. */
export function clientKey({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return ip;
  const bytes = ipaddr.process(ip).toByteArray();
  return bytes.slice(0, 8).join('.');
}
