/** For tests. No build of the app knows these. */
export const TEST_PIN = '2580';
export const OTHER_PIN = '147369';
