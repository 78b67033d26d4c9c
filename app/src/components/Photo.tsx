import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useLocalUri} from 'services/api/media';
import {colors, radius, space} from 'theme';
import {Awaiting} from './Awaiting';
import {Notice} from './Notice';

/** A photo from the server, or one that is still on this device. */
export function Photo({url}: {url: string}): ReactNode {
  const {t} = useTranslation();
  const file = useLocalUri(url);
  if (file.isError) {
    return (
      <Notice
        tone="neutral"
        icon="image-off-outline"
        text={t('common.photo.failed')}
        action={{label: t('common.retry'), onPress: file.refetch}}
      />
    );
  }
  return (
    <View style={styles.frame}>
      {file.data ? (
        <Image
          source={{uri: file.data}}
          aria-label={t('common.photo.label')}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Awaiting />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: space(56),
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.large,
    backgroundColor: colors.ground,
  },
});
