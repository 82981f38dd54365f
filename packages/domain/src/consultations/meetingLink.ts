import { z } from 'zod';
import { text } from '../api/index.ts';

// No "@" before the path: what looks like the host would then be only a user name.
const WEB_LINK = /^https:\/\/[^\s/?#@\\]+([/?#]\S*)?$/i;
// Commas pause before a conference code.
const PHONE_LINK = /^tel:\+?[().-]*(\d[().-]*){3,20}(,[\d,#*]{1,40})?$/i;

export const MeetingLink = text(1000).refine(
  link => WEB_LINK.test(link) || PHONE_LINK.test(link),
  'Enter a link that starts with https://, or a phone number.',
);

function withScheme(typed: string): string {
  const number = /^(?:tel:)?\s*([+(\d][\d\s().,#*+-]*)$/i.exec(typed)?.[1];
  // In "+44 (0)20 …" the zero is not dialled.
  if (number) return `tel:${number.replace(/^(\+[\d\s]+)\(0\)/, '$1').replace(/[\s().-]/g, '')}`;
  return /^[\w-]+(\.[\w-]+)+(\/|$)/.test(typed) ? `https://${typed}` : typed;
}

/** Takes "meet.example.com/room" and "+44 20 7946 0123" too. */
export const TypedMeetingLink = z.string().trim().overwrite(withScheme).pipe(MeetingLink);

/** The number of a `tel:` link, or undefined for a web link. */
export function numberInLink(link: string): string | undefined {
  return /^tel:(.+)/i.exec(link)?.[1];
}
