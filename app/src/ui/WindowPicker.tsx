import {
  atBusinessHour,
  businessDay,
  defineWords,
  formatDay,
  formatWindow,
  formatWindowHours,
  later,
} from '@cake-market/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from './Button';
import { Calendar, type CalendarProps } from './Calendar';
import { Choice } from './Choice';
import { getFirstWindowDay } from './getFirstWindowDay';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { Row } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

const t = defineWords('windowPicker', {
  placeholder: 'Choose a date and time',
  fieldName: '{{label}}: {{value}}',
  clear: 'Clear the date',
  chooseDate: 'Choose a date',
  changeDate: 'Change the date',
  chooseTime: '{{day}}, India time',
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
  night: 'Before dawn that day',
});

const dayPeriods = [
  { name: 'morning', hours: [6, 7, 8, 9, 10, 11] },
  { name: 'afternoon', hours: [12, 13, 14, 15, 16, 17] },
  { name: 'evening', hours: [18, 19, 20, 21, 22, 23] },
  { name: 'night', hours: [0, 1, 2, 3, 4, 5] },
] as const;

interface WindowSelection extends Pick<CalendarProps, 'getDayNote'> {
  /** The window's start in ISO 8601, or an empty string. */
  value: string;
  onChange: (windowStart: string) => void;
  /** Milliseconds from now before which no window can start. */
  minLeadTime: number;
}

function WindowSheet({
  value,
  onChange,
  minLeadTime,
  getDayNote,
  onClose,
}: WindowSelection & { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const [minStart] = useState(() => later(new Date(), minLeadTime));
  const [day, setDay] = useState<string | null>(null);

  function renderWindow(start: Date): ReactNode {
    const windowStart = start.toISOString();
    const label = formatWindowHours(start);
    const selectWindow = (): void => {
      onChange(windowStart);
      onClose();
    };
    return (
      <Choice
        key={label}
        label={label}
        selected={windowStart === value}
        disabled={start < minStart}
        onPress={selectWindow}
        style={styles.window}
      >
        <Text variant="label" center>
          {label}
        </Text>
      </Choice>
    );
  }

  if (!day) {
    return (
      <Sheet title={t('chooseDate')} onClose={onClose}>
        <Calendar
          selectedDay={value ? businessDay(value) : undefined}
          minDay={getFirstWindowDay(minLeadTime)}
          getDayNote={getDayNote}
          onSelect={setDay}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('chooseTime', { day: formatDay(atBusinessHour(day, 0)) })}
      onClose={onClose}
      footer={<Button kind="quiet" small label={t('changeDate')} onPress={() => setDay(null)} />}
    >
      {dayPeriods.map(({ name, hours }) => (
        <Labelled key={name} label={t(name)}>
          <Row wrap role="radiogroup" aria-label={t(name)}>
            {hours.map((hour) => renderWindow(atBusinessHour(day, hour)))}
          </Row>
        </Labelled>
      ))}
    </Sheet>
  );
}

export interface WindowPickerProps extends WindowSelection {
  label: string;
  optional?: boolean;
  hint?: string;
  error?: string;
}

/** Form field for a date and a two-hour window in India time, whatever the device's time zone. */
export function WindowPicker({
  label,
  optional,
  hint,
  error,
  ...selection
}: WindowPickerProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { value, onChange } = selection;
  const displayValue = value ? formatWindow(value) : t('placeholder');

  return (
    <Labelled label={label} optional={optional} hint={hint} error={error}>
      <Row gap="none" style={[styles.field, Boolean(error) && styles.invalid]}>
        <Touchable
          aria-label={t('fieldName', { label, value: displayValue })}
          onPress={() => setIsOpen(true)}
          style={styles.trigger}
        >
          <Icon glyph={CalendarDays} color="muted" />
          <Text color={value ? 'text' : 'muted'} grow>
            {displayValue}
          </Text>
        </Touchable>
        {optional && value ? (
          <IconButton icon={X} color="muted" label={t('clear')} onPress={() => onChange('')} />
        ) : null}
      </Row>
      {isOpen && <WindowSheet {...selection} onClose={() => setIsOpen(false)} />}
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  trigger: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 54,
    paddingHorizontal: space.lg,
  },
  window: { flexBasis: '30%', flexGrow: 1, paddingHorizontal: space.xs },
}));
