import { useLayoutEffect, useRef, type RefObject } from 'react';

/** A browser blurs a button that is disabled while `isBusy`. This returns the focus afterwards. */
export function useFocusAfterBusy(ref: RefObject<HTMLButtonElement | null>, isBusy: boolean): void {
  const wasBlurredByDisabling = useRef(false);
  useLayoutEffect(() => {
    const button = ref.current;
    if (!button) return undefined;
    if (!isBusy && wasBlurredByDisabling.current && document.activeElement === document.body) {
      button.focus({ preventScroll: true });
    }
    const handleBlur = (): void => {
      wasBlurredByDisabling.current = button.disabled;
    };
    button.addEventListener('blur', handleBlur);
    return (): void => button.removeEventListener('blur', handleBlur);
  }, [ref, isBusy]);
}
