import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Glyph } from './Icon';
import { ListRow } from './ListRow';
import { radius, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  detail: string;
  icon: Glyph;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row of a flush card. The whole row is the control, because `Switch` is under 44 points high. */
export function SwitchRow({
  label,
  detail,
  icon,
  isOn,
  disabled,
  onChange,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn, disabled && styles.disabled]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow icon={icon} title={label} detail={detail} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  disabled: { opacity: 0.45 },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.surface },
}));
