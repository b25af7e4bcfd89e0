import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ErrorBoundary} from './components/common/ErrorBoundary';
import {ToastHost} from './components/common/ToastHost';
import {COLORS} from './constants/theme';
import {DeviceContext} from './context/DeviceContext';
import {SessionContext} from './context/SessionContext';
import {useAppServices} from './hooks/useAppServices';
import {RootNavigator} from './navigator/RootNavigator';

export function App({device}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <ErrorBoundary>
            <ConnectedApp />
          </ErrorBoundary>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ConnectedApp() {
  const {store, session} = useAppServices();
  return (
    <Provider store={store}>
      <SessionContext value={session}>
        <RootNavigator />
        <ToastHost />
      </SessionContext>
    </Provider>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: COLORS.background},
});
