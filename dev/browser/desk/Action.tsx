import { useState } from 'react';

interface Props {
  label: string;
  run(): unknown;
  /** Shown at the first click; only a second one runs the action. */
  ask?: string;
  main?: boolean;
}

export function Action({ label, run, ask, main }: Props) {
  const [step, setStep] = useState<'idle' | 'asking' | 'running'>('idle');
  const [failure, setFailure] = useState('');

  async function click() {
    if (ask && step === 'idle') return setStep('asking');
    setStep('running');
    setFailure('');
    try {
      await run();
    } catch (error) {
      setFailure(String(error));
    }
    setStep('idle');
  }

  return (
    <>
      <button
        type="button"
        className={main ? 'main' : step}
        disabled={step === 'running'}
        onClick={click}
        onBlur={() => step === 'asking' && setStep('idle')}
      >
        {step === 'asking' ? ask : label}
      </button>
      {failure && <p role="alert">{failure}</p>}
    </>
  );
}
