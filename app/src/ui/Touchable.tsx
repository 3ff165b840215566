import type { ComponentProps, ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from './theme';

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  children: ReactNode;
};

/** react-native-web presses only buttons on Space, but ARIA requires it for these roles too. */
const SPACE_KEY_ROLES: TouchableProps['role'][] = ['radio', 'checkbox', 'switch', 'tab'];

/** Anything that can be tapped. It shows the press. */
export function Touchable({ children, ...props }: TouchableProps): ReactNode {
  const { pressed } = useColors();

  function pressOnSpace(event: GestureResponderEvent & { key?: string; repeat?: boolean }): void {
    if (event.key !== ' ' || props.disabled) return;
    // Space would otherwise scroll the page.
    event.preventDefault();
    if (!event.repeat) props.onPress?.(event);
  }

  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      {...(SPACE_KEY_ROLES.includes(props.role) && { onKeyDown: pressOnSpace })}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
