import { derivedId } from '@/rules/ids';

export const instalmentId = (chitId: string, number: number) => derivedId('chitInstalment', chitId, number);
export const payoutId = (chitId: string) => derivedId('chitPayout', chitId);
export const schemeGoldId = (chitId: string) => derivedId('schemeGold', chitId);
