import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import { SearchButton } from '@/components/frame/SearchButton';
import { SectionGrid, type FrameProps } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { MoneySection, TabRoutes } from '@/types/routes';

import { LoansSection } from '../loans/LoansSection';
import { PledgesSection } from '../loans/PledgesSection';
import { TransactionsSection } from '../money/TransactionsSection';
import { AssetsSection } from '../savings/AssetsSection';
import { ChitsSection } from '../savings/ChitsSection';
import { InsuranceSection } from '../savings/InsuranceSection';

/** Each section draws the whole page inside the frame it is given, and may add its own buttons to the header. */
const SECTIONS: Record<MoneySection, ComponentType<{ frame: FrameProps }>> = {
  transactions: TransactionsSection,
  loans: LoansSection,
  pledges: PledgesSection,
  chits: ChitsSection,
  insurance: InsuranceSection,
  assets: AssetsSection,
};

export function MoneyTab({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Money'>) {
  const { t } = useWords();
  const section = route.params?.section ?? 'transactions';
  const Section = SECTIONS[section];
  const options = (Object.keys(SECTIONS) as MoneySection[]).map((value) => ({ value, label: t(`common.${value}`) }));
  const band = (
    <SectionGrid options={options} value={section} onChange={(next) => navigation.setParams({ section: next })} />
  );
  return <Section frame={{ tab: true, title: t('common.money'), actions: <SearchButton />, band }} />;
}
