import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, space, themedStyles, TOUCH_SIZE } from './theme';
import { TitleWithDetail } from './TitleWithDetail';
import { Touchable } from './Touchable';

interface ChoiceProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** A radio is one of several. Checkboxes combine. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  accessibilityHint?: string;
}

/** The frame and the spoken state of anything that can be chosen. */
export function Choice({
  label,
  selected,
  role = 'radio',
  style,
  children,
  ...props
}: PropsWithChildren<ChoiceProps & { style?: StyleProp<ViewStyle> }>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role={role}
      aria-label={label}
      aria-checked={selected}
      style={[styles.choice, selected && styles.selected, props.disabled && styles.disabled, style]}
    >
      {children}
    </Touchable>
  );
}

export function Chip(props: ChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <Choice {...props} style={styles.chip}>
      {props.selected && <Icon glyph={Check} size={16} color="accent" />}
      <Text variant="label" color={props.selected ? 'accent' : 'text'}>
        {props.label}
      </Text>
    </Choice>
  );
}

const indicatorGlyphs = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

export function ChoiceIndicator({
  role = 'radio',
  selected,
}: Pick<ChoiceProps, 'role' | 'selected'>): ReactNode {
  const { checked, unchecked } = indicatorGlyphs[role];
  return (
    <Icon
      glyph={selected ? checked : unchecked}
      size={22}
      color={selected ? 'accent' : 'outline'}
    />
  );
}

export function ChoiceRow({
  icon,
  detail,
  ...props
}: ChoiceProps & { icon?: Glyph; detail?: string }): ReactNode {
  const styles = useStyles();
  return (
    <Choice {...props} accessibilityHint={detail} style={styles.row}>
      {icon && <Icon glyph={icon} size={26} color={props.selected ? 'accent' : 'muted'} />}
      <TitleWithDetail title={props.label} titleVariant="strong" detail={detail} grow />
      <ChoiceIndicator role={props.role} selected={props.selected} />
    </Choice>
  );
}

export function CheckboxRow(props: Omit<ChoiceProps, 'role'>): ReactNode {
  const styles = useStyles();
  const { label, selected } = props;
  return (
    <Choice {...props} role="checkbox" style={styles.row}>
      <ChoiceIndicator role="checkbox" selected={selected} />
      <Text variant="strong" grow>
        {label}
      </Text>
    </Choice>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
    // Thickens the border without a layout shift, so that colour is not the only signal.
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  disabled: { opacity: 0.4 },
  chip: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
