import { formatRupees } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsLargeText, type ColorName } from '../../ui/theme';
import { TitleWithDetail } from '../../ui/TitleWithDetail';

interface AmountRowProps {
  label: string;
  detail?: string;
  amountMinor: number;
  amountColor?: ColorName;
}

/** With large text, the amount moves below its label. */
export function AmountRow({ label, detail, amountMinor, amountColor }: AmountRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Stack : Row;
  return (
    <Container gap="xs" align="flex-start">
      <TitleWithDetail title={label} detail={detail} grow={!isLargeText} />
      <Text variant="strong" color={amountColor}>
        {formatRupees(amountMinor)}
      </Text>
    </Container>
  );
}
