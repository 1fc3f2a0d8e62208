import { lookup } from 'node:dns';
import { isIP, isIPv6, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { Agent, buildConnector } from 'undici';
import { sendHttpRequest, type HttpRequest, type HttpResponse } from './http-client.ts';

const MAX_RESPONSE_SIZE_BYTES = 8 * 1024 * 1024;
/** Bounds a response that arrives in many slow chunks, which `timeoutMs` alone allows. */
const MAX_REQUEST_DURATION_MS = 30_000;
const GLOBAL_UNICAST_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

export class PrivateAddressError extends Error {
  constructor(hostname: string, address: string) {
    super(
      `hostname ${hostname} has the non-public address ${address} and is not in ALLOWED_PRIVATE_HOSTS`,
    );
    this.name = 'PrivateAddressError';
  }
}

/** Sends requests to addresses that owners type, which must not reach the operator's network. */
export interface PublicHttpClient {
  /**
   * Behaves like `sendHttpRequest`, so a redirect is returned and never followed. Rejects with
   * `PrivateAddressError` before a socket to a non-public address opens.
   */
  sendRequest(url: string | URL, request?: Omit<HttpRequest, 'dispatcher'>): Promise<HttpResponse>;
}

/** True if the IP address is routable on the public internet. */
export function isPublicAddress(address: string): boolean {
  // `process` converts an IPv4-mapped IPv6 address to IPv4.
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress.kind() === 'ipv6' && !parsedAddress.match(GLOBAL_UNICAST_IPV6_RANGE)) {
    return false;
  }
  return parsedAddress.range() === 'unicast';
}

/** The socket connects to the addresses checked here, so a second DNS answer cannot differ. */
const lookUpPublicAddresses: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, options, (error, result, family) => {
    if (error) {
      callback(error, result);
      return;
    }
    const addresses = typeof result === 'string' ? [result] : result.map(({ address }) => address);
    const privateAddress = addresses.find((address) => !isPublicAddress(address));
    callback(
      privateAddress ? new PrivateAddressError(hostname, privateAddress) : null,
      result,
      family,
    );
  });
};

/** Each of `listedHosts` is written as in a URL: `crm.internal`, `10.0.0.5:8080` or `[fd00::5]`. */
export function isHostListed(
  listedHosts: readonly string[],
  { hostname, port, protocol }: Pick<buildConnector.Options, 'hostname' | 'port' | 'protocol'>,
): boolean {
  // undici removes the brackets from an IPv6 `hostname`.
  const host = isIPv6(hostname) ? `[${hostname}]` : hostname;
  const defaultPort = protocol === 'https:' ? '443' : '80';
  const matchingEntries = [host, `${host}:${port || defaultPort}`];
  return listedHosts.some((listedHost) => matchingEntries.includes(listedHost.toLowerCase()));
}

export function createPublicHttpClient(allowedPrivateHosts: readonly string[]): PublicHttpClient {
  const connectToAnyAddress = buildConnector({});
  const connectToPublicAddress = buildConnector({ lookup: lookUpPublicAddresses });

  const dispatcher = new Agent({
    maxResponseSize: MAX_RESPONSE_SIZE_BYTES,
    connect(options, callback): void {
      const { hostname } = options;
      if (isHostListed(allowedPrivateHosts, options)) {
        connectToAnyAddress(options, callback);
      } else if (isIP(hostname) && !isPublicAddress(hostname)) {
        // Node does not call `lookup` for an IP literal.
        callback(new PrivateAddressError(hostname, hostname), null);
      } else {
        connectToPublicAddress(options, callback);
      }
    },
  });

  return {
    sendRequest(url, request = {}) {
      const timeoutSignal = AbortSignal.timeout(MAX_REQUEST_DURATION_MS);
      const signal = request.signal
        ? AbortSignal.any([request.signal, timeoutSignal])
        : timeoutSignal;
      return sendHttpRequest(url, { ...request, signal, dispatcher });
    },
  };
}
