import type { VegMark } from '@cake-market/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { vegSymbolColors } from '../../../ui/theme';
import { getVegMarkLabel } from './labels';
import { t } from './words';

/** FSSAI's symbol: a green circle for veg, a brown triangle for non-veg. Always pair it with text. */
export function VegSymbol({ vegMark, size = 22 }: { vegMark: VegMark; size?: number }): ReactNode {
  const isVeg = vegMark === 'veg';
  const color = isVeg ? vegSymbolColors.veg : vegSymbolColors.nonVeg;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Rect width={24} height={24} rx={3} fill={vegSymbolColors.background} />
        <Rect x={2} y={2} width={20} height={20} fill="none" stroke={color} strokeWidth={2} />
        {isVeg ? (
          <Circle cx={12} cy={12} r={5.5} fill={color} />
        ) : (
          <Path d="M12 6l6 11H6z" fill={color} />
        )}
      </Svg>
    </View>
  );
}

export function VegMarkTag({ vegMark }: { vegMark: VegMark }): ReactNode {
  return (
    <Row gap="xs">
      <VegSymbol vegMark={vegMark} size={18} />
      <Text variant="label">{getVegMarkLabel(vegMark)}</Text>
    </Row>
  );
}

export function VegMarkLabel({
  vegMark,
  grow,
  children,
}: PropsWithChildren<{ vegMark: VegMark; grow?: boolean }>): ReactNode {
  return (
    <Row gap="md" grow={grow}>
      <VegSymbol vegMark={vegMark} />
      <Stack gap="none" grow>
        <Text variant="strong">{getVegMarkLabel(vegMark)}</Text>
        <Text variant="caption" color="muted">
          {t(`vegMark.${vegMark}.detail`)}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}
