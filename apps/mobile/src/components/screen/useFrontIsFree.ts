import { useEffect, useState } from 'react';
import { useOverlays } from '../feedback/overlayStore.ts';

const SHEET_FADE_MS = 400;

/** For a sheet that opens by itself: turns true, and stays so, once no other sheet is in front. */
export function useFrontIsFree(): boolean {
  const free = useOverlays(({ hosts, asked }) => hosts.length <= 1 && !asked);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    // iOS drops a modal that is presented while another is still leaving.
    const timer = free ? setTimeout(() => setReady(true), SHEET_FADE_MS) : undefined;
    return () => clearTimeout(timer);
  }, [free]);
  return ready;
}
