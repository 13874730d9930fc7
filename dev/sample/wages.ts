import type { Book } from '@/services/db/types';

export async function addSampleWages(_book: Book) {}
