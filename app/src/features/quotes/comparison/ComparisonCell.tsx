import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { MAX_FIXED_FONT_SCALE, space } from '../../../ui/theme';
import { VegSymbol } from '../foodSafety/VegSymbol';
import type { Cell } from './cells';
import { t } from './words';

const EMPTY_CELL: Cell = { text: '–', color: 'muted' };

function describeCell(cell: Cell | null): string {
  if (!cell) return t('noValue');
  return [cell.text, cell.detail, cell.tag?.label].filter(Boolean).join(', ');
}

interface ComparisonCellProps {
  cell: Cell | null;
  bakerName: string;
  rowLabel: string;
}

export function ComparisonCell({ cell, bakerName, rowLabel }: ComparisonCellProps): ReactNode {
  const { text, variant = 'label', color, icon, vegMark, detail, tag } = cell ?? EMPTY_CELL;
  return (
    <Stack
      // Phones have no table semantics, so each cell names its column and row.
      accessible
      role="cell"
      aria-label={t('cell', { name: bakerName, label: rowLabel, value: describeCell(cell) })}
      grow
      gap="none"
      align="center"
    >
      <Row wrap gap="xs" justify="center" style={styles.value}>
        {icon && <Icon glyph={icon} size={16} color={color} />}
        {vegMark && <VegSymbol vegMark={vegMark} size={18} />}
        <Text center variant={variant} color={color} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {text}
        </Text>
      </Row>
      {detail ? (
        <Text center variant="caption" color="muted" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {detail}
        </Text>
      ) : null}
      {tag && (
        <View style={styles.tag}>
          <Tag {...tag} />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  value: { alignSelf: 'stretch' },
  tag: { maxWidth: '100%', marginTop: space.xs },
});
