import { formatRupees } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import type { AmountLine } from './amountLines';

export function AmountTable({ lines }: { lines: AmountLine[] }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm" role="list">
      {lines.map(({ label, amountMinor, isTotal }, index) => (
        <Row key={index} role="listitem" style={isTotal && styles.total}>
          <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'muted'} grow>
            {label}
          </Text>
          <Text variant={isTotal ? 'heading' : 'body'}>{formatRupees(amountMinor)}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  total: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: space.sm },
}));
