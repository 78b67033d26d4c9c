import {useState, type ComponentProps, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {VictoryChart} from 'victory-native';

type Props = ComponentProps<typeof VictoryChart> & {height: number};

/**
 * A chart as wide as its parent. It is only a picture: it takes no touches, so the page scrolls over
 * it, and screen readers skip it. Give its figures in words or buttons beside it.
 */
export function Plot({height, ...chart}: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={[styles.picture, {height}]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <VictoryChart standalone={false} width={width} height={height} {...chart} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {pointerEvents: 'none'},
});
