import {useSyncExternalStore, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {onlineManager} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Fetching} from 'components/Awaiting';
import {Icon} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Tap} from 'components/Tap';
import {Text} from 'components/Text';
import {isRefusal} from 'lib/failure';
import {useWide} from 'lib/useWide';
import {colors, COLUMN, radius, SHADOW, space} from 'theme';
import {Header, type HeaderProps} from './Header';
import {SampleMark} from './SampleMark';

export interface FrameProps extends HeaderProps {
  /** What the screen shows. It gives pull to refresh, and the offline line when its data is old. */
  query?: Fetching;
  /** Stays under the header: tabs or a search. */
  top?: ReactNode;
  /** Stays at the foot, above the keyboard: the main button. */
  footer?: ReactNode;
  /** The floating add button. */
  add?: {label: string; onPress(): void} | false;
  /** Uses the whole width of a wide screen, for a table. */
  fullWidth?: boolean;
}

const watchOnline = (notify: () => void): (() => void) => onlineManager.subscribe(notify);

const useOnline = (): boolean => useSyncExternalStore(watchOnline, () => onlineManager.isOnline());

/** What `Screen` and `ListScreen` share. */
export function Frame({
  title,
  actions,
  query,
  top,
  footer,
  add,
  children,
}: FrameProps & {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const online = useOnline();
  const wide = useWide();
  const outdated = !online || (Boolean(query?.error) && !isRefusal(query?.error));
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <Header title={title} actions={actions} />
      <SampleMark />
      {outdated && (
        <Stack row style={styles.offline}>
          <Icon name="cloud-off-outline" size={16} color={colors.tones.neutral.ink} />
          <Text size="small" ink="neutral">
            {t(online ? 'common.noAnswer' : 'common.offline')}
          </Text>
        </Stack>
      )}
      {top}
      <View style={[styles.frame, !footer && {marginBottom: bottom}]}>
        {children}
        {add && (
          <Tap aria-label={add.label} onPress={add.onPress} style={styles.add}>
            <Icon name="plus" size={28} color={colors.onAction} />
            {wide && (
              <Text bold size="medium" style={styles.addLabel}>
                {add.label}
              </Text>
            )}
          </Tap>
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, {paddingBottom: bottom}]}>
          <Stack style={styles.buttons}>{footer}</Stack>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** Room at the end of scrolling content, so that the add button covers nothing. */
export const ADD_CLEARANCE = space(22);

const styles = StyleSheet.create({
  frame: {flex: 1, backgroundColor: colors.ground},
  offline: {
    justifyContent: 'center',
    paddingHorizontal: space(4),
    paddingVertical: space(1.5),
    backgroundColor: colors.tones.neutral.ground,
  },
  add: {
    position: 'absolute',
    right: space(4),
    bottom: space(4),
    flexDirection: 'row',
    minHeight: space(14),
    paddingHorizontal: space(3.5),
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.action,
    boxShadow: SHADOW,
  },
  addLabel: {paddingHorizontal: space(2), color: colors.onAction},
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  buttons: {
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    padding: space(3),
  },
});
