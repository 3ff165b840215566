import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme';

/** Equal columns. A child with `flexGrow: 1` is as high as its row. */
export function Grid({
  columnCount,
  children,
  ...props
}: Omit<ViewProps, 'style'> & { columnCount: number }): ReactNode {
  // Rounded down, because a row whose widths sum to just over 100% wraps its last cell.
  const cellPercent = Math.floor(1000 / columnCount) / 10;
  return (
    <View {...props} style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${cellPercent}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
