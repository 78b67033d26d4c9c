import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWide} from 'lib/useWide';
import {colors, radius, space} from 'theme';
import {IconButton} from './IconButton';
import {Scroller} from './Scroller';
import {Stack} from './Stack';
import {Text} from './Text';
import {Toasts} from './Toasts';

interface Props {
  title: string;
  onClose(): void;
  /** Buttons, which stay in view above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a long list. */
  tall?: boolean;
  children?: ReactNode;
}

/** A bottom sheet, or a dialog on a wide screen. Render it only while it is open. */
export function Sheet({title, onClose, footer, tall, children}: Props): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS drops a modal that opens while another is fading out, as when a menu leads to a form.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.middle, {paddingTop: insets.top + space(14)}]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            tall && styles.tall,
            wide ? styles.dialog : {paddingBottom: insets.bottom},
          ]}>
          <Stack row style={styles.heading}>
            <Text role="heading" bold size="heading" style={styles.tall}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Stack>
          {tall ? children : <Scroller contentContainerStyle={styles.body}>{children}</Scroller>}
          {footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
        </View>
      </KeyboardAvoidingView>
      <Toasts />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim},
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    backgroundColor: colors.card,
  },
  middle: {justifyContent: 'center'},
  dialog: {
    maxHeight: space(190),
    marginBottom: space(14),
    overflow: 'hidden',
    borderRadius: radius.large,
  },
  tall: {flex: 1},
  heading: {paddingLeft: space(4), paddingRight: space(1), paddingVertical: space(2)},
  body: {gap: space(3), paddingHorizontal: space(4), paddingBottom: space(4)},
  footer: {padding: space(4), paddingTop: space(2)},
});
