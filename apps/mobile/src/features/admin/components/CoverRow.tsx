import {
  adminRoutes,
  dateIn,
  type Instant,
  plusMs,
  shortDate,
  type StaffStatus,
} from '@stepwell/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { IconDisc, LinkButton, ListRow } from '../../../components/index.ts';
import { useClinic, useMoment, useWriteAction } from '../../../hooks/index.ts';
import { useStaffNames } from '../hooks/useAdminData.ts';

export function CoverRow({
  staff,
  onArrange,
}: {
  staff: StaffStatus;
  onArrange: () => void;
}): ReactNode {
  const moment = useMoment();
  const timeZone = useClinic()?.timeZone ?? moment.timeZone;
  const staffNames = useStaffNames();
  const endCover = useWriteAction(adminRoutes.endCover);
  const formatDay = (instant: Instant): string =>
    shortDate(dateIn(instant, timeZone), moment.today);

  const { cover } = staff;
  const icon = <IconDisc icon={CalendarDays} />;
  if (!cover)
    return (
      <ListRow
        start={icon}
        title="Arrange cover"
        detail="For when they are away"
        onPress={onArrange}
      />
    );
  return (
    <ListRow
      start={icon}
      title={`Cover by ${staffNames.get(cover.coverId)}`}
      // `endsAt` is exclusive.
      detail={`${formatDay(cover.startsAt)} – ${formatDay(plusMs(cover.endsAt, -1))}`}
      end={
        <LinkButton
          text="End cover"
          onPress={() => void endCover.send({ params: { id: staff.id } }, 'Cover ended')}
        />
      }
    />
  );
}
