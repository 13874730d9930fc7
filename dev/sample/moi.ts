import type { Book } from '@/services/db/types';

export async function addSampleMoi(_book: Book) {}
