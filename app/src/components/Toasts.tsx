import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import {handToastOn, type ToastAction} from 'lib/toast';
import {colors, radius, space} from 'theme';
import {Tap} from './Tap';
import {Text} from './Text';

function Message({
  text1,
  props: {action},
  isVisible,
  hide,
}: ToastConfigParams<{action?: ToastAction}>): ReactNode {
  return isVisible ? (
    <View role="alert" style={styles.toast}>
      <Text style={styles.message}>{text1}</Text>
      {action && (
        <Tap
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}>
          <Text bold style={styles.actionLabel}>
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  ) : null;
}

const config: ToastConfig = {message: params => <Message {...params} />};

/** Where `showToast` appears: above the footer button, the add button and the keyboard. */
export function Toasts(): ReactNode {
  useEffect(() => handToastOn, []);
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + space(20)}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    maxWidth: 480,
    borderRadius: radius.large,
    backgroundColor: colors.toast,
  },
  message: {flex: 1, padding: space(3.5), color: colors.onToast},
  action: {paddingHorizontal: space(4)},
  actionLabel: {color: colors.toastAction},
});
