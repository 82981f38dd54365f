import { type ReactNode, useEffect, useId } from 'react';
import { ConfirmDialog } from './ConfirmDialog.tsx';
import { useOverlays } from './overlayStore.ts';
import { Toast } from './Toast.tsx';

/** Draws what `confirm` and `toast` ask for. */
export function Overlays(): ReactNode {
  const id = useId();
  const { hosts, asked, toast } = useOverlays();

  useEffect(() => {
    useOverlays.setState(state => ({ hosts: [...state.hosts, id], toast: undefined }));
    return () => {
      // A question does not outlive the sheet or the sign-in that asked it.
      if (useOverlays.getState().hosts.at(-1) === id) useOverlays.getState().asked?.answer(false);
      useOverlays.setState(state => ({ hosts: state.hosts.filter(host => host !== id) }));
    };
  }, [id]);

  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {toast && <Toast message={toast} />}
      {asked && <ConfirmDialog key={asked.id} question={asked.question} onAnswer={asked.answer} />}
    </>
  );
}
