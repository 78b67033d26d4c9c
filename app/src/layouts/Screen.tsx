import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Awaiting} from 'components/Awaiting';
import {Scroller} from 'components/Scroller';
import {COLUMN, space} from 'theme';
import {ADD_CLEARANCE, Frame, type FrameProps} from './Frame';
import {usePullToRefresh} from './usePullToRefresh';

/**
 * A scrolling column of cards. While `children` is undefined it shows the query's spinner or error,
 * so write `<Screen query={query}>{data && <Content />}</Screen>`.
 */
export function Screen({children, ...frame}: FrameProps & {children?: ReactNode}): ReactNode {
  const refreshControl = usePullToRefresh(frame.query);
  return (
    <Frame {...frame}>
      <Scroller
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          !frame.fullWidth && styles.column,
          frame.add && styles.clear,
        ]}>
        {children ?? <Awaiting query={frame.query} />}
      </Scroller>
    </Frame>
  );
}

const styles = StyleSheet.create({
  content: {gap: space(3), padding: space(3)},
  column: {width: '100%', maxWidth: COLUMN, alignSelf: 'center'},
  clear: {paddingBottom: ADD_CLEARANCE},
});
