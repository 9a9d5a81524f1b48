import { useState } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { Heading, Text } from '../../components/Text.js';
import { createStylesHook } from '../../components/theme.js';
import { Touchable } from '../../components/Touchable.js';
import { getMonth } from '../../herd/calvingCalendar.js';
import { formatDay } from '../../herd/dates.js';
import { formatCount } from '../../herd/numbers.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { getCalendarMonth } from '../../store/queries/due.js';

const WEEKDAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MAX_FONT_SCALE = 1.3;

// `Calendar` reads its theme only on mount, so every color is set by the components below.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: 0, paddingTop: 4 },
  centered: { flex: 1, textAlign: 'center' },
  weekdays: { flexDirection: 'row' },
  // Seven columns leave less than the usual target width on a narrow phone.
  day: { minWidth: 0, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderRadius: 20, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  mark: { width: 32, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  dueMark: { backgroundColor: colors.primary },
  watchMark: { backgroundColor: colors.tones.info.background },
  dueText: { color: colors.onPrimary },
  todayText: { fontWeight: 'bold', textDecorationLine: 'underline' },
  legend: { flexWrap: 'wrap', justifyContent: 'center' },
  legendMark: { width: 14, height: 14, borderRadius: 7 },
}));

function MonthHeader({ month, addMonth }) {
  const styles = useStyles();
  return (
    <>
      <View style={layoutStyles.row}>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => addMonth(-1)} />
        <Heading style={styles.centered}>{month.toString('MMMM yyyy')}</Heading>
        <IconButton icon="chevron-right" label="Next month" onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_LABELS.map((label) => (
          <Text
            key={label}
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.centered}
          >
            {label}
          </Text>
        ))}
      </View>
    </>
  );
}

function DayCell({ date, state, marking, onPress }) {
  const styles = useStyles();
  const { cowCount = 0, dueCount = 0, isSelected } = marking ?? {};
  const label = `${formatDay(date.dateString)}, ${formatCount(cowCount, 'cow')}`;
  return (
    <Touchable
      aria-label={isSelected ? `${label}, selected` : label}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View
          style={[styles.mark, cowCount > 0 && styles.watchMark, dueCount > 0 && styles.dueMark]}
        >
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[state === 'today' && styles.todayText, dueCount > 0 && styles.dueText]}
          >
            {date.day}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

export function MonthCalendar({ selectedDay, onSelectDay }) {
  const styles = useStyles();
  const [month, setMonth] = useState(getMonth(selectedDay));
  const { data: countsByDay } = useHerdQuery(getCalendarMonth, { month });
  return (
    <Card style={styles.card}>
      <Calendar
        hideExtraDays
        current={selectedDay}
        theme={CALENDAR_THEME}
        customHeader={MonthHeader}
        dayComponent={DayCell}
        markedDates={{
          ...countsByDay,
          [selectedDay]: { ...countsByDay?.[selectedDay], isSelected: true },
        }}
        onDayPress={({ dateString }) => onSelectDay(dateString)}
        onMonthChange={({ dateString }) => setMonth(getMonth(dateString))}
      />
      <Row style={styles.legend}>
        <View style={[styles.legendMark, styles.dueMark]} />
        <Text variant="caption">Due date</Text>
        <View style={[styles.legendMark, styles.watchMark]} />
        <Text variant="caption">May calve</Text>
      </Row>
    </Card>
  );
}
