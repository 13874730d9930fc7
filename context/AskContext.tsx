import { useCallback, useState, type ReactNode } from 'react';

import { ConfirmSheet, type Question } from '@/components/ui/ConfirmSheet';
import { SheetHost } from '@/components/ui/Sheet';
import { shieldScreen } from '@/components/ui/TapShield';

import { requiredContext } from './required';

const [AskContext, useAsk] = requiredContext<(question: Question) => Promise<boolean>>('Ask');
/** `if (await ask({ title, confirm })) …` */
export { useAsk };

/** Holds the host of all sheets too, so that what is in a sheet can ask. */
export function AskProvider({ children }: { children: ReactNode }) {
  const [asking, setAsking] = useState<{ question: Question; answer(yes: boolean): void } | null>(null);
  const ask = useCallback((question: Question) => {
    // A tap on a text box can bring up a question too, and raises no shield of its own.
    shieldScreen();
    return new Promise<boolean>((answer) => setAsking({ question, answer }));
  }, []);

  function onAnswer(yes: boolean) {
    setAsking(null);
    asking?.answer(yes);
  }

  return (
    <AskContext value={ask}>
      <SheetHost>
        {children}
        {asking && <ConfirmSheet key={asking.question.title} {...asking.question} onAnswer={onAnswer} />}
      </SheetHost>
    </AskContext>
  );
}
