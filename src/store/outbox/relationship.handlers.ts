export const relationshipHandlers = {};
