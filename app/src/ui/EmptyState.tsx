import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  body: string;
  icon?: Glyph;
}

export function EmptyState({
  title,
  body,
  icon,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const styles = useStyles();
  return (
    <Stack align="center" justify="center" gap="lg" style={styles.frame}>
      {icon && (
        <View style={styles.plate}>
          <Icon glyph={icon} size={36} color="accent" />
        </View>
      )}
      <Stack gap="sm">
        <Text variant="title" center>
          {title}
        </Text>
        <Text color="muted" center>
          {body}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 400, padding: space.lg },
  plate: { padding: space.xl, borderRadius: radius.round, backgroundColor: colors.accentSoft },
}));
