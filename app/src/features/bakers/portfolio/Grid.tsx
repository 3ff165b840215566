import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../ui/theme';

interface GridProps<Item> {
  items: Item[];
  columnCount: number;
  renderItem: (item: Item, index: number) => ReactNode;
}

export function Grid<Item extends { id: string }>({
  items,
  columnCount,
  renderItem,
}: GridProps<Item>): ReactNode {
  // Rounded down, because a row whose widths sum to just over 100% wraps its last cell.
  const cellPercent = Math.floor(1000 / columnCount) / 10;
  return (
    <View style={styles.grid}>
      {items.map((item, index) => (
        <View key={item.id} style={[styles.cell, { width: `${cellPercent}%` }]}>
          {renderItem(item, index)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
