import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Logo} from 'components/Logo';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {colors, radius, space, useIsDark} from 'theme';

interface Props {
  title: string;
  /** Plain buttons under the card. */
  below?: ReactNode;
  children: ReactNode;
}

/** A card under the logo, for the steps before Home. */
export function EntryFrame({title, below, children}: Props): ReactNode {
  const {t} = useTranslation();
  const isDark = useIsDark();
  return (
    <SafeAreaView style={styles.frame}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Stack style={styles.brand}>
            <Logo size={64} />
            <Text bold size="title">
              {t('common.appName')}
            </Text>
          </Stack>
          <View style={styles.card}>
            <Text role="heading" bold size="title" style={styles.title}>
              {title}
            </Text>
            <Stack gap={4} style={styles.body}>
              {children}
            </Stack>
          </View>
          {below}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, backgroundColor: colors.ground},
  content: {width: '100%', maxWidth: 440, alignSelf: 'center', gap: space(2), padding: space(4)},
  brand: {alignItems: 'center', paddingVertical: space(5)},
  card: {overflow: 'hidden', borderRadius: radius.large, backgroundColor: colors.card},
  title: {padding: space(4), color: colors.onHeader, backgroundColor: colors.header},
  body: {padding: space(4)},
});
