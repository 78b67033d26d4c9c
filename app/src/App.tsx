import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {QueryClientProvider} from '@tanstack/react-query';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ThemeProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Awaiting} from 'components/Awaiting';
import {Toasts} from 'components/Toasts';
import {CrashGuard} from 'layouts/CrashGuard';
import {areas} from 'screens/areas';
import {FirstCompanyChoice} from 'screens/account/CompanyChoice';
import {ServerAddress} from 'screens/account/ServerAddress';
import {SignIn} from 'screens/account/SignIn';
import {queryClient} from 'services/api/cache';
import {registerQueuedKinds} from 'services/queue/courier';
import {openWorkspace, startUp, workspaceOf} from 'services/startup';
import {store, useStore} from 'store';
import {colors, paperTheme} from 'theme';
import {Navigator} from './Navigator';

registerQueuedKinds(areas.flatMap(area => area.queued ?? []));

/** Draws its children once `load` has finished. A storage fault is shown, never skipped. */
function After({load, children}: {load(): Promise<unknown>; children: ReactNode}): ReactNode {
  const [state, setState] = useState<{done?: boolean; error?: unknown}>({});
  const failed = 'error' in state;
  useEffect(() => {
    if (!failed) {
      load().then(
        () => setState({done: true}),
        (error: unknown) => setState({error}),
      );
    }
  }, [load, failed]);
  if (failed) {
    return (
      <Awaiting
        query={{error: state.error, isFetching: false, refetch: async () => setState({})}}
      />
    );
  }
  return state.done ? children : null;
}

function Stage(): ReactNode {
  const {serverUrl, me, settled} = useStore(state => state.account);
  if (!serverUrl) {
    return <ServerAddress />;
  }
  if (!me) {
    return <SignIn />;
  }
  return settled ? <Navigator /> : <FirstCompanyChoice />;
}

function Workspace(): ReactNode {
  return (
    <After key={useStore(workspaceOf)} load={openWorkspace}>
      <Stage />
    </After>
  );
}

export function App(): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <Provider store={store}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider theme={paperTheme}>
              <CrashGuard>
                <After load={startUp}>
                  <Workspace />
                </After>
              </CrashGuard>
              <Toasts />
            </ThemeProvider>
          </QueryClientProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.ground},
});
