import { atBusinessHour, businessHour, MIN_QUOTE_LEAD_TIME } from '@cake-market/contract';
import { atom, useAtom } from 'jotai';
import { accountAtom } from '../../platform/accountStorage';
import { userAtom } from '../../platform/currentUser';
import { getFirstWindowDay } from '../../ui/getFirstWindowDay';

const DEFAULT_WINDOW_HOUR = 16;

const accountDayAtom = accountAtom<string | undefined>('requestedDay', undefined);
/** A visitor has no account storage. Her day stays in memory, and applies after she signs up. */
const visitorDayAtom = atom<string | undefined>(undefined);

const requestedDayAtom = atom(
  (get) => get(visitorDayAtom) ?? get(accountDayAtom),
  (get, set, day: string | undefined) => {
    set(visitorDayAtom, get(userAtom) ? undefined : day);
    set(accountDayAtom, day);
  },
);

/** The customer's date, shared by search, profiles and requests. Undefined once it is too near. */
export function useRequestedDay(): [string | undefined, (day: string | undefined) => void] {
  const [day, setDay] = useAtom(requestedDayAtom);
  return [day && day >= getFirstWindowDay(MIN_QUOTE_LEAD_TIME) ? day : undefined, setDay];
}

/** Returns a window on `day`, at the hour of `previousWindow` if there is one. */
export function getWindowOnDay(day: string, previousWindow?: string): string {
  const hour = previousWindow ? businessHour(previousWindow) : DEFAULT_WINDOW_HOUR;
  return atBusinessHour(day, hour).toISOString();
}
