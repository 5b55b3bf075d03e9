export const locationHandlers = {};
