import {
  cakeLimits,
  describeProblem,
  getColorLabel,
  HexColor,
  parse,
  Refusal,
  swatches,
} from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Choice } from '../../../ui/Choice';
import { CountBadge } from '../../../ui/CountBadge';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { space, useIsLargeText } from '../../../ui/theme';
import { toggleValue } from '../../../ui/toggleValue';
import { ColorDot } from '../ColorDot';
import { t } from '../words';
import type { StepProps } from './steps';

/** Fits the longest colour name at a font scale of 1. */
const MIN_SWATCH_WIDTH = 62;

const swatchColors = Object.values(swatches);

function HexColorField({
  disabled,
  onAdd,
}: {
  disabled: boolean;
  onAdd: (hex: string) => void;
}): ReactNode {
  const [input, setInput] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitColor(): void {
    const hex = parse(HexColor, input);
    setIsInvalid(hex instanceof Refusal);
    if (hex instanceof Refusal) return;
    onAdd(hex);
    setInput('');
  }

  return (
    <Stack gap="sm">
      <TextField
        optional
        label={t('colors.hex')}
        placeholder={swatches.pink}
        autoCapitalize="none"
        autoCorrect={false}
        disabled={disabled}
        error={isInvalid ? describeProblem({ code: 'color_invalid' }) : undefined}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={submitColor}
      />
      <Button
        small
        kind="secondary"
        label={t('colors.add')}
        disabled={disabled}
        onPress={submitColor}
      />
    </Stack>
  );
}

export function ColorsStep({ design, onCakeChange }: StepProps): ReactNode {
  const { colors } = design.cake;
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isFull = colors.length >= cakeLimits.colors;
  return (
    <>
      <Stack gap="sm">
        <Text variant="small" color="muted" aria-live="polite">
          {t(isFull ? 'colors.full' : 'colors.help', { max: cakeLimits.colors })}
        </Text>
        <Row wrap gap="xs" align="stretch" role="group" aria-label={t('field.colors')}>
          {[...new Set([...swatchColors, ...colors])].map((hex) => {
            const label = swatchColors.includes(hex) ? getColorLabel(hex) : hex;
            const isSelected = colors.includes(hex);
            return (
              <Choice
                key={hex}
                role="checkbox"
                label={label}
                selected={isSelected}
                disabled={isFull && !isSelected}
                onPress={() => onCakeChange({ colors: toggleValue(colors, hex) })}
                style={[
                  styles.swatch,
                  isLargeText && styles.largeSwatch,
                  { minWidth: MIN_SWATCH_WIDTH * fontScale },
                ]}
              >
                <ColorDot hex={hex} size={30} />
                <Text variant="caption" center>
                  {label}
                </Text>
                <View style={styles.position}>
                  <CountBadge count={colors.indexOf(hex) + 1} />
                </View>
              </Choice>
            );
          })}
        </Row>
      </Stack>
      <HexColorField
        disabled={isFull}
        onAdd={(hex) => onCakeChange({ colors: [...new Set([...colors, hex])] })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: '19%', gap: space.xs, paddingVertical: space.sm },
  largeSwatch: { width: '49%' },
  position: { position: 'absolute', top: 2, right: 2 },
});
