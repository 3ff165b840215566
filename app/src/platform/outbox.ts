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
/** An entry is marked as rejected after this many `server_fault` responses, to unblock the queue. */
const MAX_SERVER_ERRORS = 4;

type Sender<Payload = never> = (payload: Payload, id: string) => Promise<void>;

/** By kind. A session can start before the modules that define the kinds have loaded. */
const sendersAtom = atom<Record<string, Sender>>({});

function hasSameEntries(first: OutboxEntry[], second: OutboxEntry[]): boolean {
  return first.length === second.length && first.every((entry, index) => entry === second[index]);
}

/** Oldest first. */
export const outboxAtom: Atom<OutboxEntry[]> = selectAtom(
  savedAtom,
  (saved) =>
    Object.entries(saved)
      .flatMap(([name, entry]) => (name.startsWith(KEY_PREFIX) ? [entry as OutboxEntry] : []))
      .sort((a, b) => a.queuedAt - b.queuedAt),
  hasSameEntries,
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
  send: Sender<Payload>,
): OutboxKind<Payload> {
  store.set(sendersAtom, (senders) => ({ ...senders, [kind]: send }));
  return {
    add(id, payload) {
      activateTab();
      const queuedAt = Math.max(Date.now(), (store.get(outboxAtom).at(-1)?.queuedAt ?? 0) + 1);
      return save(KEY_PREFIX + id, { id, kind, queuedAt, payload } satisfies OutboxEntry);
    },
    update: (id, updatePayload) =>
      updateEntry(id, (entry) => ({ ...entry, payload: updatePayload(entry.payload as Payload) })),
    entriesAtom: selectAtom(
      outboxAtom,
      (entries) => entries.filter((entry): entry is OutboxEntry<Payload> => entry.kind === kind),
      hasSameEntries,
    ),
  };
}

/** Sends the open account's entries one at a time, from the active tab only, until stopped. */
export function startOutbox(): () => void {
  let state: 'idle' | 'busy' | 'stopped' = 'idle';
  let serverErrorCount = 0;
  let resumeTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns the delay in milliseconds before the next attempt. */
  async function deliverEntry(entry: OutboxEntry, send: Sender): Promise<number> {
    try {
      await send(entry.payload as never, entry.id);
      if (state !== 'stopped') await removeFromOutbox(entry.id);
    } catch (error) {
      if (state === 'stopped' || isRefusal(error, 'unreachable') || isRefusal(error, 'signed_out'))
        return backoff(0);
      if (isRefusal(error, 'server_fault') && ++serverErrorCount < MAX_SERVER_ERRORS)
        return backoff(serverErrorCount);
      await updateEntry(entry.id, (current) => ({ ...current, problem: toProblem(error) }));
    }
    serverErrorCount = 0;
    return 0;
  }

  function resumeSending(): void {
    if (state === 'busy') state = 'idle';
    sendNextEntry();
  }

  function sendNextEntry(): void {
    const entry = store.get(outboxAtom).find(({ problem }) => !problem);
    const send = entry && store.get(sendersAtom)[entry.kind];
    if (!send || state !== 'idle' || !isOnline() || !store.get(isActiveTabAtom)) return;
    state = 'busy';
    void deliverEntry(entry, send).then(
      (delayMs) => (resumeTimer = setTimeout(resumeSending, delayMs)),
    );
  }

  const unsubscribeFunctions = [
    store.sub(outboxAtom, sendNextEntry),
    store.sub(sendersAtom, sendNextEntry),
    store.sub(isActiveTabAtom, sendNextEntry),
    onOnlineChange(sendNextEntry),
  ];
  sendNextEntry();
  return () => {
    state = 'stopped';
    clearTimeout(resumeTimer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
