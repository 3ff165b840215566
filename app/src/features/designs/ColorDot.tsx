import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../ui/theme';

export function ColorDot({ hex, size }: { hex: string; size: number }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.dot, { width: size, height: size, backgroundColor: hex }]} />;
}

const useStyles = themedStyles((colors) => ({
  dot: { borderRadius: radius.round, borderWidth: 1, borderColor: colors.outline },
}));
