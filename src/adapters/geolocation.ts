export type Geolocation = object;

export const deviceGeolocation: Geolocation = {};
