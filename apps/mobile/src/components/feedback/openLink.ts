import { Linking } from 'react-native';
import { toast } from './overlayStore.ts';

/** Hands an `https:` or `tel:` link to the system, which would open any scheme. Resolves to whether it opened. */
export async function openLink(link: string): Promise<boolean> {
  const opened =
    /^(https:\/\/|tel:)/i.test(link) &&
    (await Linking.openURL(link).then(
      () => true,
      () => false,
    ));
  if (!opened) toast(`This device cannot open ${link.replace(/^tel:/i, '')}`, { tone: 'danger' });
  return opened;
}

export function dial(phoneNumber: string): Promise<boolean> {
  // In "+44 (0)20 …" the zero is not dialled.
  return openLink(`tel:${phoneNumber.replace(/^(\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`);
}
