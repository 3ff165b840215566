import { type } from 'arktype';
import { API_PREFIX } from './core/endpoint';
import { SECOND } from './core/time';

export const LIVE_PATH = `${API_PREFIX}/live`;

/** The app pings this often. Either side hangs up on a socket that stays silent. */
export const PING_INTERVAL = 10 * SECOND;

export const CLOSE_SIGNED_OUT = 4401;

export type Topic =
  | 'me'
  | 'site'
  | 'places'
  | 'designs'
  | 'bakers'
  | 'conversations'
  | 'messages'
  | 'savedReplies'
  | 'quotes'
  | 'orders'
  | 'staff'
  | 'earnings'
  | 'blocks'
  | 'notifications';

/** Names what changed. The app refetches each query whose key starts with it. */
export type Hint = readonly [topic: Topic] | readonly [topic: Topic, id: string];

/** A phone says hello with its token. A browser's cookie comes with the upgrade. */
export const ClientEvent = type({ type: "'hello'", 'token?': 'string' }).or({ type: "'ping'" });
export type ClientEvent = typeof ClientEvent.infer;

export type ServerEvent =
  /** Hints flow from now on. Earlier ones may be lost, so refetch everything. */
  { type: 'ready' } | { type: 'changed'; hints: Hint[] } | { type: 'pong' };
