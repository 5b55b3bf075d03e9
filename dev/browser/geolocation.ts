import type { Geolocation } from '@/adapters/geolocation';

export const browserGeolocation: Geolocation = {};
