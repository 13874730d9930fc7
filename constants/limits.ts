/** Characters in any stored text, such as a note's body. */
export const MAX_TEXT_LENGTH = 100_000;
/** Characters in a name, a title or another one-line field. */
export const MAX_LINE_LENGTH = 200;
export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '2100-12-31';
/** Rows read at a time: two screenfuls. */
export const PAGE_SIZE = 24;
/** Search results that, with their headings, fill the screen. */
export const RESULTS_IN_VIEW = 7;
/** How long the replaced content of an edited row is kept. */
export const VERSION_DAYS = 90;
/** Records in a file to import. Within these four limits, an import fits in a heap of 256 MB. */
export const MAX_IMPORT_ROWS = 120_000;
/** Empty ones too, out to the furthest. */
export const MAX_IMPORT_CELLS = 2_000_000;
export const MAX_IMPORT_MB = 20;
/** The size of a workbook once it is unpacked. */
export const MAX_UNPACKED_MB = 40;
/** Lines in a printed cash book: some 500 pages. */
export const MAX_PRINTED_LINES = 20_000;
/** One photo as it is kept. */
export const MAX_PHOTO_BYTES = 300 * 1024;
/** A picked picture, before it is shrunk. */
export const MAX_PICTURE_FILE_MB = 30;
export const MAX_PHOTOS_OF_RECORD = 20;
/** All photos, some 1,500. */
export const MAX_PHOTOS_MB = 400;
/** The same after a sync or a restore: two full phones. It leaves a backup room for a lifetime's records. */
export const MAX_MERGED_PHOTOS_MB = 2 * MAX_PHOTOS_MB;
