import { getShapeLabel, shapes, type Shape } from '@cake-market/contract';
import Circle from 'lucide-react-native/icons/circle';
import Heart from 'lucide-react-native/icons/heart';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Shapes from 'lucide-react-native/icons/shapes';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Choice } from '../../../ui/Choice';
import { Grid } from '../../../ui/Grid';
import { Icon, type Glyph } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { space, useIsLargeText, useIsWide } from '../../../ui/theme';
import { t } from '../words';
import { CakeTextField } from './CakeTextField';
import type { StepProps } from './steps';

const shapeIcons: Record<Shape, Glyph> = {
  round: Circle,
  square: Square,
  heart: Heart,
  rectangle: RectangleHorizontal,
  custom: Shapes,
};

export function ShapeStep({ design, onCakeChange }: StepProps): ReactNode {
  const { cake } = design;
  const isWide = useIsWide();
  const columnCount = useIsLargeText() ? 2 : 3;

  function selectShape(shape: Shape): void {
    onCakeChange({ shape, customShape: shape === 'custom' ? cake.customShape : '' });
  }

  return (
    <>
      <Grid role="radiogroup" aria-label={t('field.shape')} columnCount={columnCount}>
        {shapes.map((shape) => {
          const color = cake.shape === shape ? 'accent' : 'text';
          return (
            <Choice
              key={shape}
              label={getShapeLabel(shape)}
              selected={cake.shape === shape}
              onPress={() => selectShape(shape)}
              style={[styles.option, isWide && styles.wideOption]}
            >
              <Icon glyph={shapeIcons[shape]} size={isWide ? 56 : 32} color={color} />
              <Text variant="label" color={color}>
                {getShapeLabel(shape)}
              </Text>
            </Choice>
          );
        })}
      </Grid>
      {cake.shape === 'custom' && (
        <CakeTextField field="customShape" design={design} onCakeChange={onCakeChange} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, gap: space.xs, paddingVertical: space.md },
  wideOption: { gap: space.md, paddingVertical: space.xxl },
});
