import {createContext, useContext, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {monthOf} from '@workplace/core/time';
import {formatWeekday, WEEKDAYS} from 'lib/format';
import {colors, space} from 'theme';
import {Stack} from './Stack';
import {Text} from './Text';

interface Props {
  month: string;
  /** Draws one date, usually as a `Tap` that fills its cell. */
  renderDate(date: string): ReactNode;
}

// The calendar memoises its days, so they get the drawing function by context rather than by props.
const Drawing = createContext<Props | null>(null);

function Cell({date}: {date?: DateData}): ReactNode {
  const drawing = useContext(Drawing);
  return date && monthOf(date.dateString) === drawing?.month
    ? drawing.renderDate(date.dateString)
    : null;
}

function Weekdays(): ReactNode {
  return (
    <Stack row gap={0} aria-hidden>
      {WEEKDAYS.map(weekday => (
        <Text key={weekday} centered size="small" ink="muted" style={styles.weekday}>
          {formatWeekday(weekday)}
        </Text>
      ))}
    </Stack>
  );
}

const THEME = {calendarBackground: colors.card, weekVerticalMargin: 1};

/** A month's dates from Monday to Sunday. Put a `PeriodSwitcher` above it. */
export function MonthGrid(props: Props): ReactNode {
  return (
    <Drawing.Provider value={props}>
      <Calendar
        key={props.month}
        initialDate={`${props.month}-01`}
        firstDay={1}
        hideExtraDays
        theme={THEME}
        style={styles.calendar}
        customHeader={Weekdays}
        dayComponent={Cell}
      />
    </Drawing.Provider>
  );
}

const styles = StyleSheet.create({
  calendar: {paddingLeft: 0, paddingRight: 0},
  weekday: {flex: 1, paddingVertical: space(2)},
});
