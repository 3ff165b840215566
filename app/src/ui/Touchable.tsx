import type { ReactNode, Ref } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useColors } from './theme';

export interface TouchableProps extends Omit<TouchableRippleProps, 'children' | 'style'> {
  children: ReactNode;
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It shows the press. */
export function Touchable({ children, ...props }: TouchableProps): ReactNode {
  const { pressed } = useColors();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
