import type { Consultation } from '@stepwell/domain';
import { confirm, toast } from '../../../components/index.ts';
import { messageOf } from '../../../services/http.ts';
import { useVisitMove } from './useVisitMove.ts';
import { useVisitWords } from './useVisitWords.ts';

export function useWithdrawSlot(): (slot: Consultation) => void {
  const withdraw = useVisitMove('withdraw');
  const words = useVisitWords();
  const ask = async (slot: Consultation): Promise<void> => {
    const sure = await confirm({
      title: 'Withdraw this slot?',
      text: `${words.when(slot)} will no longer be on offer.`,
      action: 'Withdraw',
      cancel: 'Keep it',
      danger: true,
    });
    if (!sure) return;
    await withdraw(slot.id, {});
    toast('Slot withdrawn.');
  };
  return slot =>
    void ask(slot).catch((error: unknown) => toast(messageOf(error), { tone: 'danger' }));
}
