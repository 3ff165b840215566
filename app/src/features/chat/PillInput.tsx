import { useState, type ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { Row } from '../../ui/layout';
import { radius, space, themedStyles, TOUCH_SIZE, typography, useColors } from '../../ui/theme';

interface PillInputProps extends TextInputProps {
  /** The placeholder and the accessible name. */
  label: string;
  trailing: ReactNode;
}

export function PillInput({ label, trailing, ...input }: PillInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row gap="none" align="flex-end" grow style={[styles.frame, isFocused && styles.focused]}>
      <TextInput
        {...input}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, webInputStyle]}
      />
      {trailing}
    </Row>
  );
}

// A native multiline input grows with its content by default. The frame draws the focus ring.
const webInputStyle = Platform.select<object>({
  web: { fieldSizing: 'content', outlineStyle: 'none' },
});

const useStyles = themedStyles((colors) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    maxHeight: 140,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: 10,
    color: colors.text,
  },
}));
