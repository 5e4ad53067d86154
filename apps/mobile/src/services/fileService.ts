export type FileService = Record<string, never>;

export const fileService: FileService = {}; // STUB
