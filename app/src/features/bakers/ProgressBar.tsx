import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, themedStyles } from '../../ui/theme';

/** `fraction` is in the range 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="sm"
    >
      <Text variant="small" color="muted">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.indicator, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.border },
  indicator: { height: 6, borderRadius: radius.round, backgroundColor: colors.accent },
}));
