import { atom, useAtom } from 'jotai';
import { useMemo } from 'react';
import { accountAtom, savedAtom } from '../../platform/accountStorage';

const KEY_PREFIX = 'chatDraft/';

/** The text typed in a conversation and not yet sent. Setting `undefined` deletes it. */
export function useComposerDraft(
  conversationId: string,
): [string, (text: string | undefined) => void] {
  return useAtom(useMemo(() => accountAtom(KEY_PREFIX + conversationId, ''), [conversationId]));
}

/** The number of conversations whose draft is not blank. */
export const composerDraftCountAtom = atom(
  (get) =>
    Object.entries(get(savedAtom)).filter(
      ([key, text]) => key.startsWith(KEY_PREFIX) && (text as string).trim() !== '',
    ).length,
);
