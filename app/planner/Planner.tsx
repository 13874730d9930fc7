import { useNavigation } from '@react-navigation/native';

import { SectionGrid } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import type { Navigation, PlannerSection, ScreenProps } from '@/types/routes';

import { NotesSection } from './NotesSection';
import { RemindersSection } from './RemindersSection';
import { TasksSection } from './TasksSection';

const SECTIONS = { notes: NotesSection, tasks: TasksSection, reminders: RemindersSection };

export function Planner({ route }: ScreenProps<{ section?: PlannerSection } | undefined>) {
  const { t } = useWords();
  const navigation = useNavigation<Navigation>();
  const section = route.params?.section ?? 'notes';
  const Section = SECTIONS[section];
  const options = (Object.keys(SECTIONS) as PlannerSection[]).map((value) => ({ value, label: t(`planner.${value}`) }));
  const band = (
    <SectionGrid options={options} value={section} onChange={(next) => navigation.setParams({ section: next })} />
  );
  return <Section frame={{ title: t('common.planner'), band }} />;
}
