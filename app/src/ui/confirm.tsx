import { atom, useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { store } from '../platform/currentUser';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { t } from './words';

interface Question {
  title: string;
  body: string;
  /** Names the deed: "Delete design", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const openQuestionAtom = atom<(Question & { resolve: (yes: boolean) => void }) | null>(null);

/** Closes the open confirmation, if any, and resolves it to false. */
export function cancelConfirmation(): void {
  store.get(openQuestionAtom)?.resolve(false);
  store.set(openQuestionAtom, null);
}

/** Asks before something that can't be undone. iOS shows one sheet at a time, so close any first. */
export function confirm(question: Question): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) => store.set(openQuestionAtom, { ...question, resolve }));
}

export function ConfirmHost(): ReactNode {
  const [question, setQuestion] = useAtom(openQuestionAtom);
  if (!question) return null;

  const answer = (yes: boolean): void => {
    setQuestion(null);
    question.resolve(yes);
  };

  return (
    <Sheet
      title={question.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            kind={question.danger ? 'danger' : 'primary'}
            label={question.confirmLabel}
            onPress={() => answer(true)}
          />
          <Button
            kind="quiet"
            label={question.cancelLabel ?? t('notNow')}
            onPress={() => answer(false)}
          />
        </>
      }
    >
      <Text color="muted">{question.body}</Text>
    </Sheet>
  );
}
