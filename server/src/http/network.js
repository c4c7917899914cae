import ipaddr from 'ipaddr.js';

// One home or hall has a whole /64 of IPv6 addresses to choose from.
const IPV6_NETWORK_PARTS = 4;

/** Where a request comes from, as rate limits count it. */
export function networkOf({ ip }) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4'
    ? address.toString()
    : address.parts.slice(0, IPV6_NETWORK_PARTS).join(':');
}

/** A handler that gives a service the body, and the `network` that it came from. */
export const withNetwork =
  (service) =>
  (call, { body }, { request }) =>
    service(call, { ...body, network: networkOf(request) });
