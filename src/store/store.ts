import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, type Reducer } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, REHYDRATE } from 'redux-persist';
import { chatSlice } from './chat.slice';
import { discoverSlice } from './discover.slice';
import { feedSlice } from './feed.slice';
import { outboxSlice } from './outbox/outbox.slice';
import { pointsSlice } from './points.slice';
import { preferencesSlice } from './preferences.slice';
import { accountCleared, sessionSlice } from './session.slice';
import { setupSlice } from './setup.slice';

/** A change to a persisted shape increases this and adds a redux-persist migration with a test. */
const STORAGE_VERSION = 1;

/** Each slice has its own storage entry, because Android limits the size of one. */
function persistSlice<State>({ name, reducer }: { name: string; reducer: Reducer<State> }) {
  // `timeout: 0` waits for a slow read; the default would give up and overwrite the stored state.
  return persistReducer<State>(
    { key: `lapel.${name}`, version: STORAGE_VERSION, storage: AsyncStorage, timeout: 0 },
    reducer,
  );
}

function persistAccountSlice<State>({ name, reducer }: { name: string; reducer: Reducer<State> }) {
  return persistSlice<State>({
    name,
    reducer: (state, action) => reducer(accountCleared.match(action) ? undefined : state, action),
  });
}

export function createAppStore() {
  const reducers = {
    preferences: persistSlice(preferencesSlice),
    session: persistAccountSlice(sessionSlice),
    outbox: persistAccountSlice(outboxSlice),
    setup: persistAccountSlice(setupSlice),
    discover: persistAccountSlice(discoverSlice),
    feed: persistAccountSlice(feedSlice),
    chat: persistAccountSlice(chatSlice),
    points: persistAccountSlice(pointsSlice),
  };
  return configureStore({
    reducer: reducers,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE], ignoreState: true },
      }),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type RootState = ReturnType<AppStore['getState']>;
