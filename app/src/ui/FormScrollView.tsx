import { createContext, use, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { space } from './theme';
import { useFocusedInputScroll } from './useFocusedInputScroll';

type ScrollToView = (view: View | null) => void;

const ScrollToViewContext = createContext<ScrollToView>(() => undefined);

/** Returns a function that scrolls a view to the top of the enclosing `FormScrollView`, if any. */
export function useScrollToView(): ScrollToView {
  return use(ScrollToViewContext);
}

/** While the keyboard is open, the focused input stays visible and controls receive taps. */
export function FormScrollView({
  contentContainerStyle,
  children,
}: Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputProps = useFocusedInputScroll(scrollRef, contentRef);
  const scrollToView = useCallback<ScrollToView>((view) => {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: top - space.sm }),
    );
  }, []);

  return (
    <ScrollView
      {...focusedInputProps}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
