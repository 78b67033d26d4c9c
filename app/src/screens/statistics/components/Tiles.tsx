import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Stack} from 'components/Stack';
import {Tap} from 'components/Tap';
import {Text, type Ink} from 'components/Text';
import {colors, radius, space} from 'theme';

export interface Tile {
  label: string;
  value: string;
  ink?: Ink;
  /** Set on tiles of which one is chosen. */
  selected?: boolean;
  onPress(): void;
}

/** Figures, three abreast, each of which opens what lies behind it. */
export function Tiles({tiles, large}: {tiles: Tile[]; large?: boolean}): ReactNode {
  return (
    <Stack row wrap gap={0} style={styles.tiles}>
      {tiles.map(({label, value, ink, selected, onPress}) => (
        <Tap
          key={label}

          {...(selected !== undefined && {role: 'radio', 'aria-checked': selected})}
          onPress={onPress}
          style={[styles.tile, selected && styles.selected]}>
          <Text centered size="small" ink={selected ? 'warn' : 'muted'}>
            {label}
          </Text>
          <Text bold centered size={large ? 'title' : 'medium'} ink={ink}>
            {value}
          </Text>
        </Tap>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch', padding: space(1)},
  tile: {
    width: '33.33%',
    // The figure stands above its name, but is read out after it.
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    paddingVertical: space(2),
    borderWidth: 1,
    borderRadius: radius.large,
    borderColor: colors.card,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.tones.warn.ground},
});
