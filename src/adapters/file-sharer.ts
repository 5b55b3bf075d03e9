export type FileSharer = object;

export const deviceFileSharer: FileSharer = {};
