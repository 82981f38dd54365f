import type { ReactNode } from 'react';
import { useDraftSaving } from '../hooks/useDraftSaving.ts';

/** Mounted while staff are signed in, so that a draft is sent whether or not its editor is open. */
export function DraftSaver(): ReactNode {
  useDraftSaving();
  return null;
}
