import type { ReactNode } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { themedStyles } from './theme';
import type { TouchableProps } from './Touchable';

/** react-native-web presses only buttons on Space, but ARIA requires it for these roles too. */
const SPACE_KEY_ROLES: TouchableProps['role'][] = ['radio', 'checkbox', 'switch', 'tab'];

/** Has no ripple, because Paper's forces a layout and several frames that delay the tap's result. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();

  function pressOnSpace(event: GestureResponderEvent & { key?: string; repeat?: boolean }): void {
    if (event.key !== ' ' || props.disabled) return;
    // Space would otherwise scroll the page.
    event.preventDefault();
    if (!event.repeat) props.onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...(SPACE_KEY_ROLES.includes(props.role) && { onKeyDown: pressOnSpace })}
      {...props}
      style={({ hovered, pressed }) => [
        styles.frame,
        hovered && styles.hovered,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  hovered: { backgroundColor: colors.sunken },
  pressed: { opacity: 0.7 },
}));
