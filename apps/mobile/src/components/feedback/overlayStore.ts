import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Question {
  title: string;
  text: string;
  /** The word on the button that says yes. */
  action: string;
  cancel?: string;
  danger?: boolean;
  /** A word that must be typed first. */
  typeToConfirm?: string;
}

export interface ToastMessage {
  text: string;
  tone?: 'success' | 'danger';
  action?: { text: string; onPress: () => void };
}

interface OverlayState {
  /** The app and each open sheet. The last one draws, since iOS shows a modal only from the topmost. */
  hosts: string[];
  asked?: { id: number; question: Question; answer: (yes: boolean) => void };
  toast?: ToastMessage;
}

export const useOverlays = create<OverlayState>(() => ({ hosts: [] }));

/** Resolves after the dialog has gone, when it is safe to close a sheet or open another. */
export function confirm(question: Question): Promise<boolean> {
  if (useOverlays.getState().asked) return Promise.resolve(false);
  return new Promise(resolve => {
    const answer = (yes: boolean): void => {
      useOverlays.setState({ asked: undefined });
      resolve(yes);
    };
    useOverlays.setState({ asked: { id: performance.now(), question, answer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    text: 'What you entered has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    danger: true,
  });
}

export function toast(text: string, options?: Omit<ToastMessage, 'text'>): void {
  useOverlays.setState({ toast: { text, ...options } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function dismissToast(): void {
  useOverlays.setState({ toast: undefined });
}

/** A toast's action belongs to the screen that raised it. Its plain text may follow a navigation. */
export function dismissActionToast(): void {
  if (useOverlays.getState().toast?.action) dismissToast();
}
