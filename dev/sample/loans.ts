import type { Book } from '@/services/db/types';

export async function addSampleLoans(_book: Book) {}
