import { countCharacters } from '@cake-market/contract';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { IconButton } from './Button';
import { useScrollToView } from './FormScrollView';
import { Labelled, type LabelledProps } from './Labelled';
import { Text } from './Text';
import { radius, SANS, space, TOUCH_SIZE } from './theme';
import { t } from './words';

function Counter({ text, limit }: { text: string; limit: number }): ReactNode {
  const count = countCharacters(text.trim());
  return (
    <Text variant="caption" color={count > limit ? 'danger' : 'muted'}>{`${count}/${limit}`}</Text>
  );
}

export interface TextFieldProps
  extends Omit<TextInputProps, 'label' | 'error' | 'ref'>, Omit<LabelledProps, 'aside'> {
  /** Shows a count. Typing goes on past it, so that a pasted text loses nothing. */
  limit?: number;
  ref?: Ref<Pick<NativeTextInput, 'focus'>>;
}

export function TextField({
  label,
  optional,
  hint,
  error,
  limit,
  secureTextEntry,
  ref,
  ...input
}: TextFieldProps): ReactNode {
  const [revealed, setRevealed] = useState(false);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<NativeTextInput>(null);
  const scrollToView = useScrollToView();
  useImperativeHandle(
    ref,
    () => ({
      focus(): void {
        inputRef.current?.focus();
        // Focus alone reveals only the input, and not the error below it.
        scrollToView(containerRef.current);
      },
    }),
    [scrollToView],
  );

  const counter = limit ? <Counter text={input.value ?? ''} limit={limit} /> : null;
  return (
    <View ref={containerRef} collapsable={false}>
      <Labelled label={label} optional={optional} hint={hint} error={error} aside={counter}>
        <View>
          <TextInput
            // Keeps a revealed password out of the keyboard's suggestions.
            autoCorrect={secureTextEntry ? false : undefined}
            {...input}
            ref={inputRef as TextInputProps['ref']}
            mode="outlined"
            aria-label={label}
            accessibilityHint={error ?? hint}
            error={Boolean(error)}
            secureTextEntry={secureTextEntry && !revealed}
            outlineStyle={styles.outline}
            contentStyle={[
              styles.text,
              input.multiline && styles.tall,
              secureTextEntry && styles.besideButton,
            ]}
          />
          {secureTextEntry && (
            <View style={styles.reveal}>
              <IconButton
                icon={revealed ? EyeOff : Eye}
                color="muted"
                label={t(revealed ? 'hidePassword' : 'showPassword')}
                onPress={() => setRevealed(!revealed)}
              />
            </View>
          )}
        </View>
      </Labelled>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.md },
  text: { fontFamily: SANS },
  tall: { minHeight: 96, paddingTop: space.md, paddingBottom: space.md },
  besideButton: { paddingRight: TOUCH_SIZE + space.sm },
  reveal: { position: 'absolute', top: 0, bottom: 0, right: space.xs, justifyContent: 'center' },
});
