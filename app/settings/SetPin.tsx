import { useEffect, useEffectEvent, useState } from 'react';

import { NewPin } from '@/components/lock/NewPin';
import { useConfirmIdentity } from '@/context/LockContext';
import { useGo } from '@/hooks/useGo';

export function SetPin() {
  const go = useGo();
  const confirmIdentity = useConfirmIdentity();
  const [allowed, setAllowed] = useState(false);

  const askFirst = useEffectEvent(() =>
    confirmIdentity({ pinOnly: true, endsPin: true }).then((yes) => (yes ? setAllowed(true) : go.back())),
  );
  useEffect(() => void askFirst(), []);

  return allowed ? <NewPin onDone={go.back} onCancel={go.back} /> : null;
}
