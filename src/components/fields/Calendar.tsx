import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCalendarDate } from '../../domain/calendarDate';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useFormatters } from '../../hooks/useFormatters';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { buildTextStyle } from '../../theme/typography';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** Every month gets six weeks, so that the arrows stay where they are. */
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

/** Larger two-digit numbers would touch in columns of 44. */
const MAX_DAY_FONT_SCALE = 1.35;

interface CalendarProps {
  /** A local calendar date, `YYYY-MM-DD`. */
  value: string;
  onChange: (date: string) => void;
}

/** Shows one month, Monday first. Days after today are disabled. */
export function Calendar({ value, onChange }: CalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatMonth, formatWeekday } = useFormatters();
  const today = dayjs(useEnvironment().services.clock.getNowMs());
  const [month, setMonth] = useState(() => dayjs(value).startOf('month'));
  const firstMonday = month.subtract((month.day() + 6) % 7, 'day');

  function renderDay(dayIndex: number) {
    const day = firstMonday.add(dayIndex, 'day');
    if (!day.isSame(month, 'month')) {
      return <View key={dayIndex} style={styles.day} />;
    }
    const date = formatCalendarDate(day);
    const isSelected = date === value;
    const isFuture = day.isAfter(today, 'day');
    return (
      <Touchable
        key={dayIndex}
        role="radio"
        aria-label={formatDate(day.valueOf())}
        aria-checked={isSelected}
        disabled={isFuture}
        onPress={() => onChange(date)}
        style={[
          styles.day,
          day.isSame(today, 'day') && styles.today,
          isSelected && styles.selected,
          isFuture && styles.future,
        ]}
      >
        <AppText
          variant="label"
          color={isSelected ? 'onAccent' : 'text'}
          style={styles.dayNumber}
        >
          {day.date()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('log.calendar.previousMonth')}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <AppText variant="subheading" aria-live="polite" style={styles.title}>
          {formatMonth(month.valueOf())}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('log.calendar.nextMonth')}
          disabled={!month.isBefore(today, 'month')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </View>
      <View role="radiogroup" style={styles.grid}>
        <View aria-hidden style={styles.row}>
          {WEEKDAY_INDEXES.map(index => (
            <AppText
              key={index}
              variant="tag"
              color="secondaryText"
              style={styles.title}
            >
              {formatWeekday(firstMonday.add(index, 'day').valueOf(), 'dd')}
            </AppText>
          ))}
        </View>
        {WEEK_INDEXES.map(weekIndex => (
          <View key={weekIndex} style={styles.row}>
            {WEEKDAY_INDEXES.map(index => renderDay(weekIndex * 7 + index))}
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors, fontScale }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1, textAlign: 'center' },
    // Seven targets of 44 need more than the gutters leave at a width of 320.
    grid: { gap: 2, marginHorizontal: -14 },
    day: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.field,
    },
    dayNumber: buildTextStyle('label', Math.min(fontScale, MAX_DAY_FONT_SCALE)),
    today: { backgroundColor: colors.accentTint },
    selected: { backgroundColor: colors.accent },
    future: { opacity: 0.35 },
  }),
);
