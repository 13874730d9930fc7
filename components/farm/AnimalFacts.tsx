import { useState } from 'react';

import { Button, Card, EntryRow, LineRow, SwitchRow } from '@/components/ui';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { AnimalPage } from '@/services/farm/animalPage';
import { useSaveAnimalMutation } from '@/store/farm';
import type { Line } from '@/types/line';

const YOUNG_IN_SIGHT = 2;

export function AnimalFacts({ page: { animal, sale, mother, young }, onSell }: { page: AnimalPage; onSell?(): void }) {
  const { id, species, status, inMilk, milkEvent, bornOn } = animal;
  const { t, day } = useWords();
  const [go, act] = [useGo(), useAct()];
  const [save] = useSaveAnimalMutation();
  const [youngShown, setYoungShown] = useState(YOUNG_IN_SIGHT);

  /** Once she has a calving or a drying off, only another event changes it. */
  function setInMilk(value: boolean) {
    if (!milkEvent) return act(save({ ...animal, status: 'active', inMilk: value }));
    go.to({ screen: 'AnimalEventForm', params: { livestockId: id, kind: value ? 'calved' : 'driedOff' } });
  }

  const kin = (line: Line, key: 'farm.of_mother' | 'farm.young') => (
    <LineRow key={line.id} undated line={{ ...line, detail: [{ key }, line.detail], money: undefined }} />
  );
  return (
    <Card rows>
      <EntryRow icon="calendar" title={t('farm.bornOn')} detail={bornOn ? day(bornOn) : t('farm.unknown')} />
      {mother && kin(mother, 'farm.of_mother')}
      {young.slice(0, youngShown).map((line) => kin(line, 'farm.young'))}
      {young.length > youngShown && (
        <Button kind="text" icon="chevron-down" label={t('common.showMore')} onPress={() => setYoungShown(Infinity)} />
      )}
      {status === 'active' && species !== 'hen' && (
        <SwitchRow icon="water" title={t('farm.inMilk')} value={inMilk} onChange={setInMilk} />
      )}
      {sale && <LineRow line={{ ...sale, title: { key: 'farm.sold' } }} />}
      {onSell && <EntryRow icon="cash" title={t('farm.sell')} onPress={onSell} />}
    </Card>
  );
}
