import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {DrawerActions, useNavigationState, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, type IconButtonProps} from 'components/IconButton';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useScreens} from 'lib/navigation';
import {useWide} from 'lib/useWide';
import {colors, space} from 'theme';

export interface HeaderProps {
  title: string;
  /** At most three. Leave one out with `false`. */
  actions?: (IconButtonProps | false | null | undefined)[];
}

/** The menu icon on a stack's first screen, a back arrow deeper. */
export function Header({title, actions = []}: HeaderProps): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const {key} = useRoute();
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const wide = useWide();
  const {top} = useSafeAreaInsets();
  const way: IconButtonProps | false = isFirst
    ? !wide && {
        icon: 'menu',
        label: t('common.menu'),
        onPress: () => screens.dispatch(DrawerActions.openDrawer()),
      }
    : {icon: 'arrow-left', label: t('common.back'), onPress: screens.goBack};
  return (
    <Stack row gap={0} style={[styles.header, {paddingTop: top, minHeight: top + space(14)}]}>
      {way && <IconButton color={colors.onHeader} {...way} />}
      <Text role="heading" bold size="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {actions.map(
        action => action && <IconButton key={action.label} color={colors.onHeader} {...action} />,
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: space(1), backgroundColor: colors.header},
  title: {flex: 1, paddingHorizontal: space(3), color: colors.onHeader},
});
