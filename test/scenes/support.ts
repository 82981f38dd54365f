import {
  type CallBack,
  type CallBackRequest,
  callBackRoutes,
  callBackWindows,
  clinicRoutes,
} from '@stepwell/domain';
import type { ClinicDriver, Person } from '../support/clinicDriver.ts';

/** `window` counts from the earliest on offer. */
export async function requestCallBack(
  { clock }: ClinicDriver,
  member: Person,
  { window = 0, ...request }: Partial<CallBackRequest> & { window?: number } = {},
): Promise<CallBack> {
  const windows = callBackWindows(await member.api(clinicRoutes.get), clock.now());
  const windowStart = windows[window]?.from ?? '';
  return member.api(callBackRoutes.request, {
    body: { phone: '+44 20 7946 0123', topic: 'app', windowStart, ...request },
  });
}
