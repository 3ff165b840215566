import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'style' | 'testID' | 'aria-label' | 'children'> {
  /** A card that can be tapped must hold no buttons of its own. */
  onPress?: () => void;
  /** No padding, for pictures and rows that reach the edge. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, children, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  if (!onPress)
    return (
      <View {...props} style={look}>
        {children}
      </View>
    );
  return (
    <Touchable {...props} onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
}));
