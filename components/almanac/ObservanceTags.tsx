import { Row, Tag } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { isFestival, type Observance } from '@/rules/almanac';

const TONES: Partial<Record<Observance, Tone>> = {
  waxingMuhurtham: 'good',
  waningMuhurtham: 'good',
  karinaal: 'danger',
};

export function ObservanceTags({ names }: { names: Observance[] }) {
  const { t } = useWords();
  if (names.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {names.map((name) => (
        <Tag key={name} label={t(`almanac.${name}`)} tone={isFestival(name) ? 'good' : (TONES[name] ?? 'warn')} />
      ))}
    </Row>
  );
}
