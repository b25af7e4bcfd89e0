import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {LOAD_STATUS} from '../constants/loadStatus';
import {ROUTE_NAMES} from '../constants/routeNames';
import {COLORS} from '../constants/theme';
import {
  selectSettings,
  selectSettingsLoadStatus,
} from '../stores/slices/settings';
import {ROUTES} from './routes';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: COLORS.background},
};
const SCREEN_OPTIONS = {headerShown: false, title: 'Tactus'};

function selectInitialRouteName(state) {
  const loadStatus = selectSettingsLoadStatus(state);
  if (loadStatus === LOAD_STATUS.LOADING) {
    return null;
  }
  // Without a database the primer could not be marked as seen, so it is skipped.
  return loadStatus === LOAD_STATUS.FAILED ||
    selectSettings(state).permissionPrimerSeen
    ? ROUTE_NAMES.LIVE
    : ROUTE_NAMES.PRIMER;
}

export function RootNavigator() {
  const initialRouteName = useSelector(selectInitialRouteName);
  if (initialRouteName === null) {
    return null;
  }
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={SCREEN_OPTIONS}>
        {ROUTES.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
