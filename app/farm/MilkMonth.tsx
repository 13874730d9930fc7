import { MilkChart } from '@/components/farm/MilkChart';
import { Page } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { ScreenProps } from '@/types/routes';

export function MilkMonth({ route }: ScreenProps<{ month?: string } | undefined>) {
  return (
    <Page title={useWords().t('farm.milkMonth')}>
      <MilkChart firstMonth={route.params?.month} />
    </Page>
  );
}
