import type { FileService } from "@twotide/mobile/src/services/fileService";

export const previewFileService: FileService = {}; // STUB
