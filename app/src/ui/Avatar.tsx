import type { ReactNode } from 'react';
import { Stack } from './layout';
import { Text } from './Text';
import { radius, useColors } from './theme';

export function Avatar({ name, size = 48 }: { name: string | null; size?: number }): ReactNode {
  const { accentSoft } = useColors();
  const initial = /[\p{L}\d]\p{M}*/u.exec(name ?? '')?.[0].toUpperCase() ?? '?';
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.round, backgroundColor: accentSoft }}
    >
      <Text
        variant="title"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.7 }}
      >
        {initial}
      </Text>
    </Stack>
  );
}
