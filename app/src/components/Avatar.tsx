import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useLocalUri} from 'services/api/media';
import {colors, radius} from 'theme';
import {Text} from './Text';

interface Props {
  name: string;
  avatarUrl?: string | null;
  size?: number;
}

const initialsOf = (name: string): string =>
  name
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

export function Avatar({name, avatarUrl, size = 40}: Props): ReactNode {
  const {data: uri} = useLocalUri(avatarUrl);
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size}]}>
      {uri ? (
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      ) : (
        <Text bold ink="warn" size={size > 48 ? 'title' : 'body'} allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.tones.warn.ground,
  },
});
