import type { Book } from '@/services/db/types';

export async function addSampleFarm(_book: Book) {}
