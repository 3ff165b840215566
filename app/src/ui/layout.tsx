import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { Text } from './Text';
import { space, useIsWide, type Space } from './theme';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...props
}: StackProps): ReactNode {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

interface ColumnsProps {
  start: ReactNode;
  end: ReactNode;
  /** The vertical gap. */
  gap?: Space;
}

/** Two groups of sections: side by side on a wide screen, and stacked on a phone. */
export function Columns({ start, end, gap = 'xl' }: ColumnsProps): ReactNode {
  const isWide = useIsWide();
  return (
    <Stack gap={isWide ? 'xxl' : gap} style={isWide && styles.columns}>
      <Stack gap={gap} grow={isWide}>
        {start}
      </Stack>
      <Stack gap={gap} grow={isWide}>
        {end}
      </Stack>
    </Stack>
  );
}

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>): ReactNode {
  return (
    <Stack>
      <Row wrap justify="space-between">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
