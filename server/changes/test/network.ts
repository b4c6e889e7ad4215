import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { FastifyInstance } from 'fastify';

/** A small seeded generator (mulberry32), so that a failing seed can be run again. */
export function seeded(seed: number) {
  const next = () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let mixed = Math.imul(seed ^ (seed >>> 15), seed | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  const below = (limit: number) => Math.floor(next() * limit);
  return {
    below,
    chance: (share: number) => next() < share,
    pick: <T>(items: readonly T[]): T | undefined => items[below(items.length)],
  };
}
export type Random = ReturnType<typeof seeded>;

interface Packet {
  config: InternalAxiosRequestConfig;
  /** Set once the server has answered, and the packet is on its way back. */
  response?: { status: number; data: string; headers: object };
  /** Absent on a copy, and after the sender has given up. */
  sender?: { resolve: (response: any) => void; reject: (error: Error) => void };
}

/** Stands between the app's HTTP client and the real server, and moves a packet only when told to. */
export class Network {
  packets: Packet[] = [];
  /** Stragglers: requests that nobody waits for, which arrive much later. */
  held: Packet[] = [];

  constructor(public app: () => FastifyInstance) {}

  adapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => this.packets.push({ config, sender: { resolve, reject } }));

  /** Takes a request to the server, or its answer back. */
  async advance(packet: Packet) {
    const { config, response, sender } = packet;
    if (response || !sender) this.packets = this.packets.filter((other) => other !== packet);
    if (!response) {
      const { pathname, search } = new URL(axios.getUri(config));
      const { statusCode, body, headers } = await this.app().inject({
        method: config.method!.toUpperCase() as 'GET',
        url: pathname + search,
        headers: config.headers.toJSON() as Record<string, string>,
        payload: config.data,
      });
      packet.response = { status: statusCode, data: body, headers };
    } else if (response.status < 300) sender?.resolve({ ...response, config });
    else
      sender?.reject(
        new AxiosError('Refused', 'ERR_BAD_REQUEST', config, {}, { ...response, config } as any),
      );
  }

  drop(packet: Packet) {
    this.packets = this.packets.filter((other) => other !== packet);
    packet.sender?.reject(new AxiosError('Network Error', 'ERR_NETWORK', packet.config));
  }

  double({ config }: Packet) {
    this.held.push({ config });
  }

  /** The sender times out, and the request is still on its way. */
  delay(packet: Packet) {
    this.double(packet);
    this.drop(packet);
  }

  releaseHeld(random: Random) {
    this.packets.push(...this.held.splice(random.below(this.held.length), 1));
  }

  from(host: string) {
    return this.packets.filter(({ config }) => new URL(config.baseURL!).hostname === host);
  }
}
