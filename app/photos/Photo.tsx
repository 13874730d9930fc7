import { useState } from 'react';

import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';
import { Button, Frame, RecordPage, RoundButton } from '@/components/ui';
import { useReport } from '@/context/OutcomeContext';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useGo } from '@/hooks/useGo';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { shortened } from '@/rules/text';
import type { PhotoPage } from '@/services/photos/photos';
import { usePhotoPageQuery, useSharePhotoMutation } from '@/store/photos';
import type { ScreenProps } from '@/types/routes';
import { faultOf } from '@/utils/refusal';

export function Photo({ route }: ScreenProps<{ id: string }>) {
  const [turnedTo, setTurnedTo] = useState<string>();
  return (
    <RecordPage title={useWords().t('photos.photo')} query={usePhotoPageQuery(turnedTo ?? route.params.id)}>
      {(page) => <Viewer {...page} onTurn={setTurnedTo} />}
    </RecordPage>
  );
}

function Viewer({ id, ids, title, date, onTurn }: PhotoPage & { onTurn(id?: string): void }) {
  const { t, say } = useWords();
  const go = useGo();
  const large = useLargeText();
  const report = useReport();
  const deleteRecord = useDeleteRecord();
  const [sharePhoto] = useSharePhotoMutation();
  const index = ids.indexOf(id);
  const name = shortened(say(title));
  const numbered = t('photos.numbered', { number: index + 1, total: ids.length });

  async function share() {
    const { error } = await sharePhoto({ id, name: `${name} ${index + 1}` });
    report(error ? { message: faultOf(error), failed: true } : null);
  }
  const remove = async () => (await deleteRecord({ table: 'photos', id })) && go.back();
  const turn = (icon: 'chevron-back' | 'chevron-forward', label: string, to?: string) =>
    ids.length > 1 && (
      <RoundButton repeatable tone="good" icon={icon} label={label} disabled={!to} onPress={() => onTurn(to)} />
    );

  return (
    <Frame
      title={numbered}
      subtitle={large ? undefined : say([name, { day: date }])}
      actions={<RoundButton icon="trash" label={t('common.delete')} onPress={remove} />}
      footer={<Button icon="share-social" label={t('common.share')} onPress={share} />}
    >
      {(header) => (
        <>
          {header}
          <ZoomablePhoto
            key={id}
            id={id}
            label={numbered}
            before={turn('chevron-back', t('photos.previous'), ids[index - 1])}
            after={turn('chevron-forward', t('photos.next'), ids[index + 1])}
          />
        </>
      )}
    </Frame>
  );
}
