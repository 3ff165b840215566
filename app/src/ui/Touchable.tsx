import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from './theme';

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  children: ReactNode;
};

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
