import { useRef, type RefObject } from 'react';
import {
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { space } from './theme';

/**
 * Returns props that keep the focused input visible while the keyboard shrinks the scroll view.
 * `contentRef` is the scroll view's only child.
 */
export function useFocusedInputScroll(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): ScrollViewProps {
  const scrollOffset = useRef(0);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    // The callback does not run for an input outside this scroll view.
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      // The margin fits one line of hint or error text.
      const minOffset = top + height + space.xl - layout.height;
      if (minOffset > scrollOffset.current) {
        scrollRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  }

  return {
    onLayout: scrollToFocusedInput,
    onScroll({ nativeEvent }): void {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };
}
