import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import { SearchButton } from '@/components/frame/SearchButton';
import { SectionPicker } from '@/components/money/SectionPicker';
import { SectionGrid, type FrameProps } from '@/components/ui';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import type { MoneySection, TabRoutes } from '@/types/routes';

import { LoansSection } from '../loans/LoansSection';
import { PledgesSection } from '../loans/PledgesSection';
import { TransactionsSection } from '../money/TransactionsSection';
import { AssetsSection } from '../savings/AssetsSection';
import { ChitsSection } from '../savings/ChitsSection';
import { InsuranceSection } from '../savings/InsuranceSection';

/** Each section draws the whole page inside the frame it is given, and may add its own buttons to the header. */
const SECTIONS: Record<MoneySection, ComponentType<{ frame: FrameProps & { foldedTo: string } }>> = {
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
  const choice = { options, value: section, onChange: (next: MoneySection) => navigation.setParams({ section: next }) };
  const title = t('common.money');
  const header = useLargeText()
    ? { title: '', band: <SectionPicker title={title} {...choice} /> }
    : { title, band: <SectionGrid {...choice} /> };
  return <Section frame={{ tab: true, actions: <SearchButton />, foldedTo: t('common.total'), ...header }} />;
}
