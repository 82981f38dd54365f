import type { Moment, PlainDate } from '@stepwell/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { present } from '../services/present.ts';

const useClock = create<Moment>(present);

const minuteOf = ({ now, timeZone }: Moment): string => `${now.slice(0, 16)} ${timeZone}`;

function tick(): void {
  const moment = present();
  if (minuteOf(moment) !== minuteOf(useClock.getState())) useClock.setState(moment);
}

/** Mounted once, so that "today" rolls over at midnight and follows the device's zone. */
export function useTickingClock(): void {
  useEffect(() => {
    const timer = setInterval(tick, 1000);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, []);
}

/** Redraws each minute. */
export function useMoment(): Moment {
  return useClock();
}

export function useToday(): PlainDate {
  return useClock(({ today }) => today);
}
