import { isRefusal, type Problem } from '@cake-market/contract';
import { atom, type Atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { save, savedAtom } from './accountStorage';
import { activateTab, isActiveTabAtom } from './activeTab';
import { toProblem } from './api';
import { backoff } from './backoff';
import { isOnline, onOnlineChange } from './connection';
import { store } from './currentUser';

export interface OutboxEntry<Payload = unknown> {
  id: string;
  kind: string;
  /** In milliseconds, and later than any entry before it. */
  queuedAt: number;
  payload: Payload;
  /** Why the server refused it. It then waits for the user to retry or remove it. */
  problem?: Problem;
}

const KEY_PREFIX = 'outbox/';
/** After this many, an entry counts as refused, so that it can't hold up the rest for ever. */
const MAX_SERVER_FAULTS = 4;

const senders = new Map<string, (payload: never, id: string) => Promise<void>>();

/** Oldest first. */
export const outboxAtom: Atom<OutboxEntry[]> = selectAtom(
  savedAtom,
  (saved) =>
    Object.entries(saved)
      .flatMap(([name, entry]) => (name.startsWith(KEY_PREFIX) ? [entry as OutboxEntry] : []))
      .sort((a, b) => a.queuedAt - b.queuedAt),
  (before, now) => before.length === now.length && before.every((entry, at) => entry === now[at]),
);

export const removeFromOutbox = (id: string): Promise<void> => save(KEY_PREFIX + id, undefined);

/** Keeps the entry's position in the queue. Does nothing if the entry has been removed. */
async function updateEntry(id: string, update: (entry: OutboxEntry) => OutboxEntry): Promise<void> {
  const entry = store.get(outboxAtom).find((candidate) => candidate.id === id);
  if (entry) await save(KEY_PREFIX + id, update(entry));
}

export function retryInOutbox({ id }: OutboxEntry): Promise<void> {
  activateTab();
  return updateEntry(id, (entry) => ({ ...entry, problem: undefined }));
}

interface OutboxKind<Payload> {
  add: (id: string, payload: Payload) => Promise<void>;
  update: (id: string, updatePayload: (payload: Payload) => Payload) => Promise<void>;
  entriesAtom: Atom<OutboxEntry<Payload>[]>;
}

/**
 * Declares a kind of write that outlives a restart. All kinds share one queue and go out in order.
 * `send` can run again after it has succeeded, so the server must know a repeat by its id.
 */
export function defineOutboxKind<Payload>(
  kind: string,
  send: (payload: Payload, id: string) => Promise<void>,
): OutboxKind<Payload> {
  senders.set(kind, send);
  return {
    add(id, payload) {
      activateTab();
      const queuedAt = Math.max(Date.now(), (store.get(outboxAtom).at(-1)?.queuedAt ?? 0) + 1);
      return save(KEY_PREFIX + id, { id, kind, queuedAt, payload } satisfies OutboxEntry);
    },
    update: (id, updatePayload) =>
      updateEntry(id, (entry) => ({ ...entry, payload: updatePayload(entry.payload as Payload) })),
    entriesAtom: atom((get) =>
      get(outboxAtom).filter((entry): entry is OutboxEntry<Payload> => entry.kind === kind),
    ),
  };
}

function sendEntry({ id, kind, payload }: OutboxEntry): Promise<void> {
  const send = senders.get(kind);
  if (!send) throw new Error(`No sender is defined for the outbox kind "${kind}".`);
  return send(payload as never, id);
}

/** Sends the open account's entries one at a time, from the active tab only, until stopped. */
export function startOutbox(): () => void {
  let state: 'idle' | 'busy' | 'stopped' = 'idle';
  let serverFaults = 0;
  let pause: ReturnType<typeof setTimeout> | undefined;

  /** Gives the milliseconds to wait before the next try. */
  async function deliver(entry: OutboxEntry): Promise<number> {
    try {
      await sendEntry(entry);
      if (state !== 'stopped') await removeFromOutbox(entry.id);
    } catch (error) {
      if (state === 'stopped' || isRefusal(error, 'unreachable') || isRefusal(error, 'signed_out'))
        return backoff(0);
      if (isRefusal(error, 'server_fault') && ++serverFaults < MAX_SERVER_FAULTS)
        return backoff(serverFaults);
      await updateEntry(entry.id, (current) => ({ ...current, problem: toProblem(error) }));
    }
    serverFaults = 0;
    return 0;
  }

  function resume(): void {
    if (state === 'busy') state = 'idle';
    sendNext();
  }

  function sendNext(): void {
    const entry = store.get(outboxAtom).find(({ problem }) => !problem);
    if (!entry || state !== 'idle' || !isOnline() || !store.get(isActiveTabAtom)) return;
    state = 'busy';
    void deliver(entry).then((wait) => (pause = setTimeout(resume, wait)));
  }

  const stops = [
    store.sub(outboxAtom, sendNext),
    store.sub(isActiveTabAtom, sendNext),
    onOnlineChange(sendNext),
  ];
  sendNext();
  return () => {
    state = 'stopped';
    clearTimeout(pause);
    for (const stop of stops) stop();
  };
}
