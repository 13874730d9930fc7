import { AppText, IconDisc, Row } from '@/components/ui';
import type { PairingMode } from '@/hooks/usePairing';
import { useWords } from '@/hooks/useWords';

export function PairingSteps({ mode }: { mode: PairingMode }) {
  const { t } = useWords();
  return [t('sync.stepWifi'), t(`sync.step_${mode}`)].map((step, index) => (
    <Row key={step} gap="md">
      <IconDisc name={String(index + 1)} size={38} />
      <AppText size="label" fill>
        {step}
      </AppText>
    </Row>
  ));
}
