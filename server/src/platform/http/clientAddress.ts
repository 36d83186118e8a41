import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_GROUPS = 4;

/** The throttle subject for a caller's network. An IPv6 subscriber controls a whole /64. */
export function getClientAddress(request: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.IPv6.isValid(request.ip)) {
    return request.ip;
  }
  const address = ipaddr.IPv6.parse(request.ip);
  if (address.isIPv4MappedAddress()) {
    return address.toIPv4Address().toString();
  }
  return address.toNormalizedString().split(':', IPV6_PREFIX_GROUPS).join(':');
}
