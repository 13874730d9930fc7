import type { Book } from '@/services/db/types';

export async function addSamplePlanner(_book: Book) {}
