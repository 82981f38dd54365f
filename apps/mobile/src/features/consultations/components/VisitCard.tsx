import {
  type CancelCause,
  canMoveVisit,
  type Consultation,
  isUpcomingVisit,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Button, Card, Row, Text } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { AnswerButtons, AnswerSheets } from './AnswerSheets.tsx';
import { JoinButton, LinkText } from './VisitButtons.tsx';
import { VisitHeading } from './VisitHeading.tsx';

const WHY_CANCELLED: Record<CancelCause, string> = {
  by_member: 'The member cancelled.',
  by_doctor: 'The doctor cancelled.',
  declined: 'The doctor declined this request.',
  expired: 'Nobody answered this request in time.',
  rescheduled: 'The member moved it to another time.',
  doctor_changed: 'It was cancelled when the member changed doctor.',
};

/** The doctor's card for one consultation, with the moves that its state allows. */
export function VisitCard({ visit }: { visit: Consultation }): ReactNode {
  const { now } = useMoment();
  const { link, mode, cancelCause, cancelReason } = visit;
  return (
    <AnswerSheets>
      {open => (
        <Card>
          <VisitHeading visit={visit} />
          {!!cancelCause && <Text color="muted">{WHY_CANCELLED[cancelCause]}</Text>}
          {!!cancelReason && <Text>{`“${cancelReason}”`}</Text>}
          {canMoveVisit(visit, 'confirm', 'doctor', now) && (
            <AnswerButtons visit={visit} open={open} />
          )}
          {!!link && isUpcomingVisit(visit, now) && (
            <>
              {mode === 'video' && <JoinButton link={link} small />}
              <LinkText link={link} />
              <Row wrap>
                <Button
                  text="Change link"
                  look="grey"
                  small
                  grow
                  onPress={() => open('link', visit)}
                />
                {canMoveVisit(visit, 'cancel', 'doctor', now) && (
                  <Button
                    text="Cancel visit"
                    look="danger"
                    small
                    grow
                    onPress={() => open('cancel', visit)}
                  />
                )}
              </Row>
            </>
          )}
        </Card>
      )}
    </AnswerSheets>
  );
}
