import type { DebtDetail } from '@/services/loans/detail';

/** The item, or the person. */
export const debtName = ({ debt, person }: DebtDetail) => (debt.kind === 'pledge' ? debt.item : person?.fullName);
