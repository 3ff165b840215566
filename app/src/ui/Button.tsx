import { createContext, use, useRef, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type View, type ViewProps } from 'react-native';
import { useOnline } from '../platform/connection';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { radius, space, TOUCH_SIZE, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useFocusAfterBusy } from './useFocusAfterBusy';
import { t } from './words';

const colorsByKind = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  quiet: { foreground: 'accent', background: undefined },
} as const;

const IsInButtonRowContext = createContext(false);

/** Buttons that fill one line, and wrap when large text makes their labels too wide for it. */
export function ButtonRow(props: ViewProps): ReactNode {
  return (
    <IsInButtonRowContext value>
      <Row wrap align="flex-start" {...props} />
    </IsInButtonRowContext>
  );
}

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** A screen has one primary button: its next step. */
  kind?: keyof typeof colorsByKind;
  icon?: Glyph;
  small?: boolean;
  /** In a row, takes the width that is left. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Offline, it is disabled and says why. */
  needsConnection?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  small,
  grow,
  busy,
  disabled,
  needsConnection,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isDisabledOffline = !useOnline() && needsConnection;
  const isInButtonRow = use(IsInButtonRowContext);
  const { foreground, background } = colorsByKind[kind];
  const ref = useRef<View>(null);
  useFocusAfterBusy(ref, Boolean(busy));
  return (
    <Stack gap="xs" grow={grow} style={[styles.container, isInButtonRow && styles.rowItem]}>
      <Touchable
        ref={ref}
        onPress={() => void onPress()}
        disabled={disabled || busy || isDisabledOffline}
        aria-label={label}
        aria-busy={busy}
        style={[
          styles.button,
          small && styles.small,
          background && { backgroundColor: colors[background] },
          (disabled || isDisabledOffline) && styles.disabled,
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        ) : (
          icon && <Icon glyph={icon} color={foreground} size={small ? 18 : 20} />
        )}
        <Text variant={small ? 'label' : 'strong'} color={foreground} center>
          {label}
        </Text>
      </Touchable>
      {isDisabledOffline && (
        <Text variant="caption" color="muted" center>
          {t('needsConnection')}
        </Text>
      )}
    </Stack>
  );
}

export interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'kind' | 'disabled'
> {
  icon: Glyph;
  color?: ColorName;
}

export function IconButton({
  label,
  icon,
  onPress,
  kind,
  disabled,
  color = 'text',
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const kindColors = kind && colorsByKind[kind];
  return (
    <Touchable
      aria-label={label}
      onPress={() => void onPress()}
      disabled={disabled}
      style={[
        styles.round,
        kindColors?.background && { backgroundColor: colors[kindColors.background] },
        disabled && styles.disabled,
      ]}
    >
      <Icon glyph={icon} size={22} color={kindColors?.foreground ?? color} />
    </Touchable>
  );
}

const pill = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
} as const;

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  rowItem: { flexGrow: 1 },
  button: {
    ...pill,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
  small: { minHeight: TOUCH_SIZE, paddingHorizontal: space.lg },
  round: { ...pill, width: TOUCH_SIZE, height: TOUCH_SIZE },
  disabled: { opacity: 0.45 },
});
