import type { Identity } from '@/rules/importing/namesakes';
import type { Phrase } from '@/types/phrase';

export const writtenName = ({ initial, name }: Identity) => (initial ? `${initial}. ${name}` : name);

export const writtenDetails = ({ village, kinName, phone }: Identity): Phrase => [village, kinName, phone];
