import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../feedback/overlayStore.ts';

/** Asks before a screen with unsaved input is left. Gives the function that leaves after a save. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (saved.current) navigation.dispatch(action);
    else void confirmDiscard().then(discard => discard && navigation.dispatch(action));
  });
  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
