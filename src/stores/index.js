import {configureStore} from '@reduxjs/toolkit';
import {liveReducer} from './slices/live';
import {readingsReducer} from './slices/readings';
import {settingsReducer} from './slices/settings';

export const createStore = storage =>
  configureStore({
    reducer: {
      live: liveReducer,
      readings: readingsReducer,
      settings: settingsReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {storage}},
        // Both development checks traverse every loaded reading on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
