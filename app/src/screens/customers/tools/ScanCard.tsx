import {useState, type ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native-paper';
import type {CardFields} from '@workplace/core/customers/tools';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Notice} from 'components/Notice';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Screen} from 'layouts/Screen';
import type {ScreenProps} from 'lib/navigation';
import {useAction} from 'lib/useAction';
import {scanCard} from 'services/customerTools';
import {capturePhoto, type PhotoSource} from 'services/device/camera';
import {colors, radius, space} from 'theme';

export function ScanCard({route, navigation}: ScreenProps<'ScanCard'>): ReactNode {
  const {t} = useTranslation();
  const [photo, setPhoto] = useState<string>();
  const [failed, setFailed] = useState(false);

  function confirm(fields: CardFields | null): void {
    const params = {scope: route.params?.scope, ...(fields ?? {unread: '1' as const})};
    if (fields) {
      navigation.replace('CustomerForm', params);
    } else {
      // This screen stays behind the form, for another try.
      navigation.navigate('CustomerForm', params);
    }
  }

  const scan = useAction(async (source: PhotoSource) => {
    const uri = await capturePhoto(source);
    if (!uri) {
      return;
    }
    setPhoto(uri);
    setFailed(false);
    try {
      const fields = await scanCard(uri);
      if (navigation.isFocused()) {
        confirm(fields);
      }
    } catch {
      setFailed(true);
    } finally {
      setPhoto(undefined);
    }
  });

  return (
    <Screen
      title={t('customerTools.scan.title')}
      footer={
        <>
          <Button
            icon="camera-outline"
            label={t('common.photo.take')}
            disabled={Boolean(photo)}
            onPress={() => scan.run('camera')}
          />
          <Button
            kind="plain"
            icon="image-outline"
            label={t('common.photo.pick')}
            disabled={Boolean(photo)}
            onPress={() => scan.run('library')}
          />
        </>
      }>
      {failed && (
        <Notice
          tone="bad"
          text={t('customerTools.scan.failed')}
          action={{label: t('customerTools.scan.type'), onPress: () => confirm({})}}
        />
      )}
      <Card>
        <View aria-hidden style={styles.frame}>
          {photo ? (
            <Image source={{uri: photo}} resizeMode="contain" style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="card-account-details-outline" size={96} color={colors.outline} />
          )}
        </View>
        {photo ? (
          <Stack row style={styles.progress}>
            <ActivityIndicator size={20} aria-hidden />
            <Text bold size="medium" aria-live="polite">
              {t('customerTools.scan.reading')}
            </Text>
          </Stack>
        ) : (
          <Text bold centered size="medium">
            {t('customerTools.scan.advice')}
          </Text>
        )}
        <Text centered ink="muted">
          {t('customerTools.scan.privacy')}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: space(100),
    aspectRatio: 85 / 55,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.large,
    backgroundColor: colors.ground,
  },
  progress: {justifyContent: 'center'},
});
