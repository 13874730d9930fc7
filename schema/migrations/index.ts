import { format1 } from './format1';
import { format2 } from './format2';

/** The migrations of each format, from format 1. They are functions so that a launch loads only the last. */
export const FORMATS = [() => format1, () => format2];
