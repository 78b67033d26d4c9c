import {createContext, useCallback, useRef, type ComponentRef, type ReactNode} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {space} from 'theme';

export type ViewRef = ComponentRef<typeof View>;

/** Scrolls a view into sight. Of several that ask at once, the first wins. */
export const Reveal = createContext<(view: ViewRef) => void>(() => {});

const MARGIN = space(4);

/** The scrolling part of a screen or a sheet. A field at fault asks it to be shown. */
export function Scroller({contentContainerStyle, children, ...rest}: ScrollViewProps): ReactNode {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ViewRef>(null);
  const sight = useRef({top: 0, height: 0, asked: false});

  const reveal = useCallback((view: ViewRef) => {
    if (sight.current.asked || !content.current) {
      return;
    }
    sight.current.asked = true;
    setTimeout(() => (sight.current.asked = false));
    view.measureLayout(content.current, (_x, y, _width, height) => {
      if (y < sight.current.top || y + height > sight.current.top + sight.current.height) {
        scroller.current?.scrollTo({y: y - MARGIN});
      }
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({nativeEvent}) => (sight.current.top = nativeEvent.contentOffset.y)}
      onLayout={({nativeEvent}) => (sight.current.height = nativeEvent.layout.height)}
      {...rest}>
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <Reveal.Provider value={reveal}>{children}</Reveal.Provider>
      </View>
    </ScrollView>
  );
}
