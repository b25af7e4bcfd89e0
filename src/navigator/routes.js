import {ROUTE_NAMES} from '../constants/routeNames';
import {LiveScreen} from '../screens/Live/Live.screen';
import {PrimerScreen} from '../screens/Primer/Primer.screen';
import {ReadingDetailScreen} from '../screens/ReadingDetail/ReadingDetail.screen';
import {ReadingsScreen} from '../screens/Readings/Readings.screen';
import {SaveReadingScreen} from '../screens/SaveReading/SaveReading.screen';
import {SettingsScreen} from '../screens/Settings/Settings.screen';

export const ROUTES = [
  {name: ROUTE_NAMES.PRIMER, component: PrimerScreen},
  {name: ROUTE_NAMES.LIVE, component: LiveScreen, options: {animation: 'fade'}},
  {
    name: ROUTE_NAMES.SAVE_READING,
    component: SaveReadingScreen,
    options: {presentation: 'transparentModal', animation: 'fade'},
  },
  {name: ROUTE_NAMES.READINGS, component: ReadingsScreen},
  {name: ROUTE_NAMES.READING_DETAIL, component: ReadingDetailScreen},
  {name: ROUTE_NAMES.SETTINGS, component: SettingsScreen},
];
