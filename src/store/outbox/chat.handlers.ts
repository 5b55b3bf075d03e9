export const chatHandlers = {};
