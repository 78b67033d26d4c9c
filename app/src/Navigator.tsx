import {useEffect, useMemo, useRef, type ComponentType, type ReactNode} from 'react';
import {Platform, StatusBar, StyleSheet} from 'react-native';
import {createDrawerNavigator, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {
  DarkTheme,
  DefaultTheme,
  DrawerActions,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';
import {
  AUDIENCES,
  GROUPS,
  MenuContext,
  stackNameOf,
  useMenu,
  type AreaStack,
  type Menu,
} from 'layouts/area';
import {DrawerContent} from 'layouts/DrawerContent';
import {useWide} from 'lib/useWide';
import {areas} from 'screens/areas';
import {useMeInStep} from 'services/accounts';
import {pushGateway} from 'services/push';
import {workspaceOf} from 'services/startup';
import {store, useMe} from 'store';
import {useIsDark, usePalette} from 'theme';
import {linksFor} from './links';

const Drawer = createDrawerNavigator();
const Stack = createStackNavigator();

function useNavigationTheme(): Theme {
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const {ground, card, line} = usePalette();
  return useMemo(
    () => ({...base, colors: {...base.colors, background: ground, card, border: line}}),
    [base, ground, card, line],
  );
}

const allStacks = GROUPS.flatMap(group =>
  areas.flatMap(area => area.stacks).filter(stack => stack.group === group),
);

/** Every stack knows every screen, so a customer opened from Home goes back to Home. */
function AreaNavigator({root}: Pick<AreaStack, 'root'>): ReactNode {
  const screens = useMenu().stacks.flatMap(stack => Object.entries(stack.screens));
  return (
    <Stack.Navigator
      initialRouteName={root}
      screenOptions={{headerShown: false, cardStyle: styles.card}}>
      {screens.map(([name, {component}]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

const drawerContent = ({state}: DrawerContentComponentProps): ReactNode => (
  <DrawerContent current={state.routes[state.index]?.name} />
);

/** A browser's Back retraces every step. Android's leads to Home and then out of the app. */
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

/** The link that opened the app serves once: the next user, or company, starts from Home. */
let linkIsSpent = false;
const AT_HOME = {routes: [{name: stackNameOf('Home')}]};

/** The app for a signed-in user. */
export function Navigator(): ReactNode {
  const {t} = useTranslation();
  const me = useMe();
  const wide = useWide();
  const theme = useNavigationTheme();
  const container = useNavigationContainerRef();
  const stacks = useMemo(() => allStacks.filter(stack => AUDIENCES[stack.audience](me)), [me]);
  const {linking, targetOf} = useMemo(() => linksFor(stacks), [stacks]);
  const menu = useMemo<Menu>(
    () => ({
      stacks,
      openStack(root) {
        const drawer = container.getRootState();
        const isCurrent = drawer?.routes[drawer.index]?.name === stackNameOf(root);
        container.dispatch(
          isCurrent ? StackActions.popTo(root) : DrawerActions.jumpTo(stackNameOf(root)),
        );
        container.dispatch(DrawerActions.closeDrawer());
      },
      openLink(link) {
        const target = targetOf(link);
        if (target) {
          container.dispatch(StackActions.push(target.name, target.params));
        }
      },
    }),
    [container, stacks, targetOf],
  );

  useMeInStep();
  useEffect(() => pushGateway.register(me.id), [me.id]);
  useEffect(() => {
    const workspace = workspaceOf(store.getState());
    return () => {
      // Android keeps this module when the app is closed, and a new link may open it again.
      linkIsSpent = workspace !== workspaceOf(store.getState());
    };
  }, []);

  return (
    <MenuContext.Provider value={menu}>
      <StatusBar barStyle="light-content" />
      <NavigationContainer
        ref={container}
        theme={theme}
        linking={linking}
        initialState={linkIsSpent ? AT_HOME : undefined}
        documentTitle={{formatter: () => t('common.appName')}}>
        <Drawer.Navigator
          drawerContent={drawerContent}
          backBehavior={BACK_BEHAVIOR}
          screenOptions={{
            headerShown: false,
            popToTopOnBlur: true,
            drawerType: wide ? 'permanent' : 'front',
            drawerStyle: styles.drawer,
            overlayAccessibilityLabel: t('common.close'),
          }}>
          {stacks.map(({root}) => (
            <Drawer.Screen key={root} name={stackNameOf(root)}>
              {() => <AreaNavigator root={root} />}
            </Drawer.Screen>
          ))}
        </Drawer.Navigator>
        <Backgrounds />
      </NavigationContainer>
    </MenuContext.Provider>
  );
}

/** Mounted after the navigators, so that a notification that launched the app has somewhere to go. */
function Backgrounds(): ReactNode {
  const menu = useMenu();
  const latest = useRef(menu);
  latest.current = menu;
  // Listening anew, whenever the user is read again, could reopen that notification's screen.
  useEffect(() => pushGateway.onOpen(link => latest.current.openLink(link)), []);
  return areas.map(({Background}, index) => Background && <Background key={index} />);
}

const styles = StyleSheet.create({
  card: {flex: 1},
  drawer: {width: 280, borderTopRightRadius: 0, borderBottomRightRadius: 0},
});
