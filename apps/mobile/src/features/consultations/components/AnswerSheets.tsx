import type { Consultation } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { Button, Row } from '../../../components/index.ts';
import { CancelSheet } from './CancelSheet.tsx';
import { DeclineSheet } from './DeclineSheet.tsx';
import { LinkSheet } from './LinkSheet.tsx';

const SHEETS = { link: LinkSheet, decline: DeclineSheet, cancel: CancelSheet };

export type OpenAnswer = (kind: keyof typeof SHEETS, visit: Consultation) => void;

/** Holds the sheet apart from the buttons, so that it outlives a request that is withdrawn meanwhile. */
export function AnswerSheets({
  children,
}: {
  children: (open: OpenAnswer) => ReactNode;
}): ReactNode {
  const [opened, setOpened] = useState<{ kind: keyof typeof SHEETS; visit: Consultation }>();
  const Sheet = opened && SHEETS[opened.kind];
  return (
    <>
      {children((kind, visit) => setOpened({ kind, visit }))}
      {Sheet && <Sheet visit={opened.visit} onClose={() => setOpened(undefined)} />}
    </>
  );
}

export function AnswerButtons({
  visit,
  open,
}: {
  visit: Consultation;
  open: OpenAnswer;
}): ReactNode {
  return (
    <Row wrap>
      <Button
        text="Confirm"
        label={`Confirm ${visit.memberName}`}
        small
        grow
        onPress={() => open('link', visit)}
      />
      <Button
        text="Decline"
        label={`Decline ${visit.memberName}`}
        look="grey"
        small
        grow
        onPress={() => open('decline', visit)}
      />
    </Row>
  );
}
