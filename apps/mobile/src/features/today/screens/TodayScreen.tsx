import {
  firstName,
  formatDate,
  initials,
  type Moment,
  wallClock,
  weekOfCare,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Avatar, Row, RowCard, Screen, Touchable } from '../../../components/index.ts';
import { useMoment, useProfile } from '../../../hooks/index.ts';
import { Slot, useNavigator } from '../../../navigation/index.ts';

function greetingAt({ now, timeZone }: Moment): string {
  const { time } = wallClock(now, timeZone);
  if (time < '12:00') return 'Good morning';
  return time < '18:00' ? 'Good afternoon' : 'Good evening';
}

export function TodayScreen(): ReactNode {
  const navigator = useNavigator();
  const moment = useMoment();
  const profile = useProfile();
  const date = formatDate(moment.today, 'EEEE d MMMM');
  const isFirstDay = profile.joinedOn === moment.today;

  return (
    <Screen
      caption={isFirstDay ? date : `${date} · Week ${weekOfCare(profile, moment.today)}`}
      title={`${isFirstDay ? 'Welcome' : greetingAt(moment)}, ${firstName(profile.displayName)}`}
      actions={
        <Touchable
          label={`Settings, ${initials(profile.displayName)}`}
          onPress={() => navigator.navigate('Settings')}
        >
          <Avatar name={profile.displayName} />
        </Touchable>
      }
    >
      <Slot name="todayLead" />
      <Slot name="todayNotices" />
      <Row wrap gap="md" align="stretch">
        <Slot name="todayTiles" />
      </Row>
      <RowCard>
        <Slot name="todayRows" />
      </RowCard>
    </Screen>
  );
}
