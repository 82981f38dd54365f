import { accountRoutes } from '@stepwell/domain';
import { format } from 'date-fns/format';
import type { OutgoingFile } from '../../../services/device/files.types.ts';
import { present } from '../../../services/present.ts';
import type { Session } from '../../../services/session.ts';
import type { MemberData } from '../../../services/sync/memberData.ts';

export type MakeFile = (session: Session) => Promise<OutgoingFile>;

/** With the time to the second, so that a later file never replaces an earlier one. */
function fileName(what: string, extension: string): string {
  return `stepwell-${what}-${format(present().now, 'yyyy-MM-dd-HHmmss')}.${extension}`;
}

function jsonFile(what: string, document: object): OutgoingFile {
  const content = JSON.stringify(document, null, 2);
  return { name: fileName(what, 'json'), mimeType: 'application/json', content };
}

function pendingOn({ logs, profile }: MemberData): object {
  return {
    profile: profile.hasUnsentEdit() ? profile.state.getState().profile : null,
    logs: logs.unsent().map(({ unsent, ...record }) => ({ ...record, refusal: unsent.refusal })),
  };
}

export const exportFile: MakeFile = async ({ api, member }) => {
  // Taken first: a record that syncs meanwhile is then listed twice, and never left out.
  const pending = member && pendingOn(member);
  return jsonFile('export', { ...(await api(accountRoutes.export, { query: {} })), pending });
};

export const fhirFile: MakeFile = async ({ api }) =>
  jsonFile('fhir', await api(accountRoutes.export, { query: { format: 'fhir' } }));

export async function summaryFile({ api }: Session, memberId: string): Promise<OutgoingFile> {
  const { pdf } = await api(accountRoutes.summary, { params: { id: memberId } });
  return {
    name: fileName('summary', 'pdf'),
    mimeType: 'application/pdf',
    content: pdf,
    encoding: 'base64',
  };
}
