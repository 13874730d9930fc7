import type { Book } from '@/services/db/types';

export async function addSampleSavings(_book: Book) {}
