import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { City, DiscoverFilters, DiscoverRequest } from '@/services/generated/api';
import { limits } from '@/services/generated/constants';

const MAX_RECENT_CITY_COUNT = 6;

export type DiscoverMode = DiscoverRequest['mode'];

/** What the filter sheet edits for one mode. */
export interface SearchCriteria {
  radiusKm: number;
  filters: DiscoverFilters;
}

interface DiscoverState {
  mode: DiscoverMode;
  /** Both modes share the filters; each has its own radius. */
  filters: DiscoverFilters;
  radiusKm: Record<DiscoverMode, number>;
  /** Most recent first. The first is the city that Explore shows. */
  recentCities: City[];
}

const initialState: DiscoverState = {
  mode: 'nearby',
  filters: {},
  radiusKm: { nearby: limits.defaultRadiusKm, explore: limits.defaultRadiusKm },
  recentCities: [],
};

export const discoverSlice = createSlice({
  name: 'discover',
  initialState,
  reducers: {
    modeSelected(state, action: PayloadAction<DiscoverMode>) {
      state.mode = action.payload;
    },
    criteriaChanged(state, action: PayloadAction<SearchCriteria>) {
      state.filters = action.payload.filters;
      state.radiusKm[state.mode] = action.payload.radiusKm;
    },
    citySelected(state, { payload: city }: PayloadAction<City>) {
      const otherCities = state.recentCities.filter(({ id }) => id !== city.id);
      state.recentCities = [city, ...otherCities].slice(0, MAX_RECENT_CITY_COUNT);
      state.mode = 'explore';
    },
  },
});

export const { modeSelected, criteriaChanged, citySelected } = discoverSlice.actions;
