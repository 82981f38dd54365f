import {
  type AnnotatedPrescription,
  dateIn,
  formatDate,
  type Prescription,
  PRESCRIPTION_CHANGE_NAMES,
  prescriptionChangeOf,
  regimenText,
  standingVersions,
  versionBefore,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { LatestRows, ListRow, Section, Tag, Text } from '../../../components/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import type { ColorName } from '../../../theme/index.ts';

function Line({
  name,
  text,
  color = 'muted',
}: {
  name: string;
  text?: string | null;
  color?: ColorName;
}): ReactNode {
  if (!text) return null;
  return (
    <Text variant="secondary">
      <Text variant="secondary" weight="medium" color={color}>{`${name}: `}</Text>
      {text}
    </Text>
  );
}

/** A coach's versions come without the doctor's notes. */
export function VersionHistory({
  member,
  versions,
}: OfMember & { versions: readonly (Prescription & Partial<AnnotatedPrescription>)[] }): ReactNode {
  const standing = standingVersions(versions);
  return (
    <Section title="Versions">
      <LatestRows
        items={versions}
        noun="versions"
        renderRow={version => {
          const change =
            PRESCRIPTION_CHANGE_NAMES[
              prescriptionChangeOf(versionBefore(versions, version), version)
            ];
          const writtenOn = dateIn(version.createdAt, member.timeZone);
          const from =
            writtenOn === version.effectiveOn ? '' : `, from ${formatDate(version.effectiveOn)}`;
          return (
            <ListRow
              key={version.id}
              title={`${version.version}. ${change}: ${regimenText(version)}`}
              detail={`${version.doctorName}, ${formatDate(writtenOn)}${from}`}
              end={!standing.includes(version) && <Tag text="Cancelled" />}
            >
              {version.reason !== change && <Line name="Reason" text={version.reason} />}
              <Line name="Note" text={version.note} />
              {version.warnings?.map(({ kind, text, ticked }) => (
                <Line
                  key={kind}
                  name={ticked ? 'Warning ticked' : 'Warning not ticked'}
                  color="warning"
                  text={text}
                />
              ))}
              <Line name="Override" color="danger" text={version.overrideReason} />
            </ListRow>
          );
        }}
      />
    </Section>
  );
}
