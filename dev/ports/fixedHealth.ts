import { dateIn, datesIn, sleepEndingOn, weekdayOf } from '@stepwell/domain';
import { ports as real } from '../../apps/mobile/src/config/ports.ts';
import type { Ports } from '../../apps/mobile/src/config/portTypes.ts';
import { present } from '../../apps/mobile/src/services/present.ts';

/** From Sunday to Saturday. */
const STEPS = [5380, 7860, 8240, 8050, 6240, 7410, 9120];
const NIGHT = { start: '23:10', end: '06:30' };

/** The app's ports with a health store that gives fixed numbers, for a browser or a simulator. */
export const ports: Ports = {
  ...real,
  healthStore: {
    name: 'Sample health store',
    access: async () => 'granted',
    requestAccess: async () => undefined,
    openSettings: () => undefined,
    steps: async ({ start }) => STEPS[weekdayOf(dateIn(start, present().timeZone))],
    async asleep({ start }) {
      const { today, timeZone } = present();
      return datesIn({ from: dateIn(start, timeZone), to: today }).map(date =>
        sleepEndingOn(date, NIGHT, timeZone),
      );
    },
  },
};
