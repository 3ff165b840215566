import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { useLanguage } from '../platform/language';

/**
 * Remounts a screen when the language changes, because `t` is not reactive. The navigators stay
 * mounted, so the navigation state is preserved.
 */
export function LanguageBoundary({ children }: PropsWithChildren): ReactNode {
  return <Fragment key={useLanguage()}>{children}</Fragment>;
}
