import type { suggestedFlavors } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../../ui/theme';

type SuggestedFlavor = (typeof suggestedFlavors)[number];

const layerColors: Record<SuggestedFlavor, { sponge: string; filling: string }> = {
  Chocolate: { sponge: '#7d4930', filling: '#402015' },
  Vanilla: { sponge: '#f3d9a0', filling: '#fffaf0' },
  'Red velvet': { sponge: '#b5243b', filling: '#fff1de' },
  'Black Forest': { sponge: '#4f2a1b', filling: '#fff6ea' },
  Butterscotch: { sponge: '#f6d9a2', filling: '#c97a26' },
  Strawberry: { sponge: '#fab9c6', filling: '#dc3a5c' },
  Pineapple: { sponge: '#fff0b8', filling: '#f8cb38' },
  Mango: { sponge: '#ffd572', filling: '#fb9f17' },
  Blueberry: { sponge: '#cdb9e8', filling: '#5d3b8e' },
  Coffee: { sponge: '#cda27a', filling: '#5e341f' },
  Rasmalai: { sponge: '#fde9ae', filling: '#9dbb5c' },
};

/** A decorative cross-section of a cake. */
export function FlavorSlice({ flavor }: { flavor: SuggestedFlavor }): ReactNode {
  const styles = useStyles();
  const { sponge, filling } = layerColors[flavor];
  const spongeLayer = <View style={[styles.sponge, { backgroundColor: sponge }]} />;
  return (
    <View style={[styles.slice, { backgroundColor: filling }]}>
      {spongeLayer}
      {spongeLayer}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slice: {
    width: 32,
    height: 28,
    gap: 3,
    paddingTop: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 3,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
    overflow: 'hidden',
  },
  sponge: { flex: 1 },
}));
