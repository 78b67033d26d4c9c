import {useLayoutEffect, useRef, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * For FlashList's `CellRendererComponent`. A browser reports a layout a moment late, and FlashList
 * throws if the list has shrunk past that row by then, so the report goes to the cell's present row.
 */
export function ListCell({onLayout, ...rest}: ViewProps): ReactNode {
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
    return () => {
      present.current = undefined;
    };
  }, [onLayout]);
  return <View {...rest} onLayout={event => present.current?.(event)} />;
}
