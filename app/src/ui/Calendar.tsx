import {
  addMonths,
  atBusinessHour,
  defineWords,
  formatDate,
  formatMonthAndYear,
  getFirstDayOfMonth,
  toMonth,
} from '@cake-market/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from './Button';
import { Chip } from './Choice';
import { Row, Stack } from './layout';
import { Text } from './Text';
import {
  MAX_FIXED_FONT_SCALE,
  radius,
  themedStyles,
  tones,
  TOUCH_SIZE,
  useColors,
  type Tone,
} from './theme';
import { Touchable } from './Touchable';
import { formatWeekday, weekdayIndexes } from './weekdays';

const t = defineWords('calendar', {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  dayWithNote: '{{date}}, {{note}}',
});

const DAYS_PER_WEEK = 7;
/** Constant for every month, so that the month buttons don't move between taps. */
const WEEK_COUNT = 6;
const MONTH_SHORTCUT_COUNT = 12;

export interface DayNote {
  label: string;
  tone: Tone;
  isDisabled?: boolean;
}

/** Days are "YYYY-MM-DD" strings, and months "YYYY-MM". */
export interface CalendarProps {
  selectedDay?: string;
  minDay: string;
  /** Drawn with an outline. Without `selectedDay`, its month is shown first. */
  today?: string;
  /** `button` for a calendar whose days trigger an action and have no selected state. */
  dayRole?: 'radio' | 'button';
  onSelect: (day: string) => void;
  getDayNote?: (day: string) => DayNote | undefined;
}

const formatMonth = (month: string): string => formatMonthAndYear(getFirstDayOfMonth(month));

/** Starts on the Sunday on or before the first of `month`. */
function getGridDays(month: string): string[] {
  return Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, index) => {
    const date = new Date(getFirstDayOfMonth(month));
    date.setUTCDate(1 - date.getUTCDay() + index);
    return date.toISOString().slice(0, 10);
  });
}

function DayCell({
  day,
  selectedDay,
  minDay,
  today,
  dayRole = 'radio',
  onSelect,
  getDayNote,
}: CalendarProps & { day: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOutOfRange = day < minDay;
  const note = isOutOfRange ? undefined : getDayNote?.(day);
  const tone = note && tones[note.tone];
  const isSelected = day === selectedDay;
  const date = formatDate(atBusinessHour(day, 0));
  const color = isSelected ? 'onAccent' : (tone?.foreground ?? 'text');
  return (
    <Touchable
      role={dayRole}
      aria-label={note ? t('dayWithNote', { date, note: note.label }) : date}
      aria-checked={dayRole === 'radio' ? isSelected : undefined}
      disabled={isOutOfRange || note?.isDisabled}
      onPress={() => onSelect(day)}
      style={[styles.column, styles.cell, isOutOfRange && styles.disabled]}
    >
      <View
        // Android drops the border radius of a flattened view that later gains a background.
        collapsable={false}
        style={[
          styles.highlight,
          tone && { backgroundColor: colors[tone.background] },
          day === today && styles.today,
          isSelected && styles.selected,
        ]}
      />
      <Text variant="strong" color={color} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {Number(day.slice(8))}
      </Text>
      {note && (
        <Text variant="caption" color={color} numberOfLines={1} allowFontScaling={false}>
          {note.label}
        </Text>
      )}
    </Touchable>
  );
}

function MonthGrid({ month, ...props }: CalendarProps & { month: string }): ReactNode {
  const styles = useStyles();
  const days = getGridDays(month);
  return (
    <Row
      wrap
      gap="none"
      role={props.dayRole === 'button' ? 'group' : 'radiogroup'}
      aria-label={formatMonth(month)}
    >
      {weekdayIndexes.map((weekdayIndex) => (
        <Text
          key={weekdayIndex}
          aria-hidden
          variant="caption"
          color="muted"
          center
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.column}
        >
          {formatWeekday(weekdayIndex)}
        </Text>
      ))}
      {days.map((day) =>
        toMonth(day) === month ? (
          <DayCell key={day} day={day} {...props} />
        ) : (
          <View key={day} style={[styles.column, styles.cell]} />
        ),
      )}
    </Row>
  );
}

export function Calendar(props: CalendarProps): ReactNode {
  const minMonth = toMonth(props.minDay);
  const [month, setMonth] = useState(toMonth(props.selectedDay ?? props.today ?? props.minDay));
  const [isMonthListOpen, setIsMonthListOpen] = useState(false);

  function selectMonth(selectedMonth: string): void {
    setMonth(selectedMonth);
    setIsMonthListOpen(false);
  }

  if (isMonthListOpen) {
    const months = Array.from({ length: MONTH_SHORTCUT_COUNT }, (_, index) =>
      addMonths(minMonth, index),
    );
    return (
      <Row wrap>
        {months.map((option) => (
          <Chip
            key={option}
            label={formatMonth(option)}
            selected={option === month}
            onPress={() => selectMonth(option)}
          />
        ))}
      </Row>
    );
  }
  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          disabled={month <= minMonth}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Button
          kind="secondary"
          small
          icon={ChevronDown}
          label={formatMonth(month)}
          onPress={() => setIsMonthListOpen(true)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <MonthGrid month={month} {...props} />
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { width: '14.28%' },
  cell: {
    minHeight: TOUCH_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  highlight: {
    position: 'absolute',
    top: 1,
    right: 1,
    bottom: 1,
    left: 1,
    borderRadius: radius.sm,
  },
  today: { borderWidth: 2, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.3 },
}));
