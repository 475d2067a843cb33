/** The size limit: in bytes for a file, and in UTF-16 code units for the editor's text. */
export const MAX_FILE_SIZE = 2 * 1024 * 1024;
