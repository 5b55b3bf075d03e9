export type Push = object;

export const unavailablePush: Push = {};
