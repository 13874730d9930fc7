import { useDevice } from '@/context/DeviceContext';
import { useReport } from '@/context/OutcomeContext';
import { westernDigits } from '@/rules/text';
import { faultOf } from '@/utils/refusal';

/** Hands a call or a message to another app, and says so if that fails. */
export function useHandoff() {
  const { handoff } = useDevice();
  const report = useReport();
  return {
    call: (phone: string) =>
      handoff
        .dial(westernDigits(phone).replace(/[^+\d]/g, ''))
        .catch(() => report({ message: { key: 'people.cannotCall' }, failed: true })),
    shareText: (text: string) =>
      handoff.shareText(text).catch((error) => report({ message: faultOf(error), failed: true })),
  };
}
