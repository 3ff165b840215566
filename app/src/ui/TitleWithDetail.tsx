import type { ReactNode } from 'react';
import { Stack } from './layout';
import { Text } from './Text';

interface TitleWithDetailProps {
  title: string;
  titleVariant?: 'body' | 'strong';
  detail?: string;
  grow?: boolean;
}

export function TitleWithDetail({
  title,
  titleVariant,
  detail,
  grow,
}: TitleWithDetailProps): ReactNode {
  return (
    <Stack gap="none" grow={grow}>
      <Text variant={titleVariant}>{title}</Text>
      {detail ? (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      ) : null}
    </Stack>
  );
}
