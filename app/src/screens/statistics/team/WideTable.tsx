import {useState, type ReactNode} from 'react';
import {Animated, Platform, StyleSheet, View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {isDuration, type Figure, type TeamRow} from '@workplace/core/attendance';
import {Icon} from 'components/Icon';
import {Tap} from 'components/Tap';
import {Text} from 'components/Text';
import {colors, space} from 'theme';
import {FIGURE_TONES, figureLabel, formatHours} from '../figures';
import type {Arranging} from './ArrangeSheet';
import {sortedBy, type Column, type SearchableRow} from './arrangement';

const NAME_WIDTH = space(44);
const FIGURE_WIDTH = space(18);

interface Props extends Arranging {
  rows: readonly SearchableRow[];
  figures: readonly Figure[];
  onPerson(userId: string): void;
  onFigure(userId: string, figure: Figure): void;
}

function Heading({column, arrangement, onArrange}: Arranging & {column: Column}): ReactNode {
  const {t} = useTranslation();
  const {sortBy, descending} = arrangement;
  const isSorted = sortBy === column;
  const isName = column === 'name';
  const label = isName ? t('statistics.table.name') : figureLabel(column);
  return (
    <Tap
      aria-label={t('statistics.table.sortByColumn', {column: label})}
      onPress={() =>
        onArrange(
          isSorted ? {...arrangement, descending: !descending} : sortedBy(arrangement, column),
        )
      }
      style={[styles.heading, isName ? styles.name : styles.figure]}>
      {isSorted && (
        <Icon name={descending ? 'arrow-down' : 'arrow-up'} size={14} color={colors.accent} />
      )}
      <Text bold size="small" ink={isSorted ? 'accent' : 'muted'} style={!isName && styles.right}>
        {label}
      </Text>
    </Tap>
  );
}

function Cell({
  row,
  figure,
  onFigure,
}: Pick<Props, 'onFigure'> & {row: TeamRow; figure: Figure}): ReactNode {
  const {t} = useTranslation();
  const value = row.totals[figure];
  if (value === 0) {
    return (
      <View role="cell" style={styles.column}>
        <View style={[styles.figure, styles.zero]}>
          <Text ink="muted">–</Text>
        </View>
      </View>
    );
  }
  const tone = FIGURE_TONES[figure];
  const shown = isDuration(figure) ? formatHours(value) : value;
  return (
    <View role="cell" style={styles.column}>
      <Tap
        aria-label={t('statistics.table.cell', {
          name: row.name,
          label: figureLabel(figure),
          value: shown,
        })}
        onPress={() => onFigure(row.userId, figure)}
        style={styles.figure}>
        <Text bold={Boolean(tone)} ink={tone}>
          {shown}
        </Text>
      </Tap>
    </View>
  );
}

/** Only the rows in view are drawn. The headings and the names stay put while the figures scroll. */
export function WideTable({rows, figures, onPerson, onFigure, ...arranging}: Props): ReactNode {
  const {t} = useTranslation();
  const {sortBy, descending} = arranging.arrangement;
  const [scrolled] = useState(() => new Animated.Value(0));
  const pinned = [styles.pinned, {transform: [{translateX: scrolled}]}];
  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      scrollEventThrottle={1}
      onScroll={Animated.event([{nativeEvent: {contentOffset: {x: scrolled}}}], {
        useNativeDriver: Platform.OS !== 'web',
      })}
      style={styles.sheet}
      contentContainerStyle={styles.fill}>
      <View
        role="table"
        aria-label={t('statistics.team')}
        style={[styles.fill, {width: NAME_WIDTH + figures.length * FIGURE_WIDTH + space(4)}]}>
        <View role="row" style={styles.row}>
          <Animated.View role="columnheader" style={pinned}>
            <Heading column="name" {...arranging} />
          </Animated.View>
          {figures.map(figure => (
            <View key={figure} role="columnheader" style={styles.column}>
              <Heading column={figure} {...arranging} />
            </View>
          ))}
        </View>
        <FlashList
          // A new order starts from its top.
          key={`${sortBy} ${descending}`}
          data={rows}
          extraData={figures}
          keyExtractor={row => row.userId}
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item: row}) => (
            <View role="row" style={styles.row}>
              <Animated.View role="rowheader" style={pinned}>
                <Tap onPress={() => onPerson(row.userId)} style={styles.name}>
                  <Text bold numberOfLines={2}>
                    {row.name}
                  </Text>
                  {row.tellsApart && (
                    <Text size="small" ink="muted" numberOfLines={1}>
                      {row.tellsApart}
                    </Text>
                  )}
                  {row.left && (
                    <Text size="small" ink="muted">
                      {t('statistics.table.left')}
                    </Text>
                  )}
                </Tap>
              </Animated.View>
              {figures.map(figure => (
                <Cell key={figure} row={row} figure={figure} onFigure={onFigure} />
              ))}
            </View>
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  fill: {flexGrow: 1},
  row: {
    flexDirection: 'row',
    paddingRight: space(4),
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  pinned: {
    zIndex: 1,
    width: NAME_WIDTH,
    backgroundColor: colors.card,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  column: {flex: 1},
  heading: {justifyContent: 'flex-end', paddingVertical: space(2)},
  name: {flexGrow: 1, paddingHorizontal: space(4)},
  figure: {flexGrow: 1, alignItems: 'flex-end', paddingHorizontal: space(1)},
  zero: {justifyContent: 'center'},
  right: {textAlign: 'right'},
});
