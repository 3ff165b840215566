import type { PropsWithChildren, ReactNode } from 'react';
import { Row, Stack } from './layout';
import { useIsLargeText } from './theme';

/** Places `picture` beside its text, or above it when large text needs the full width. */
export function PictureRow({
  picture,
  children,
}: PropsWithChildren<{ picture: ReactNode }>): ReactNode {
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Stack : Row;
  return (
    <Container gap="md">
      {picture}
      <Stack gap="none" grow={!isLargeText}>
        {children}
      </Stack>
    </Container>
  );
}
