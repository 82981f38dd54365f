import { consultationRoutes } from '@stepwell/domain';
import { useMoment, useProfile, useRead } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';

interface FirstSteps {
  title: string;
  text: string;
  action?: { text: string; onPress: () => void };
}

/** What a member with no prescription is told, and can do about it. */
export function useFirstSteps(): FirstSteps {
  const navigator = useNavigator();
  const { now } = useMoment();
  const { userId, onGlp1, assignedDoctorId } = useProfile();
  const visits = useRead(consultationRoutes.ofMember, { params: { id: userId } }).data?.items ?? [];
  const booked = visits.find(
    ({ status, slotEnd }) => ['requested', 'confirmed'].includes(status) && slotEnd > now,
  );
  const visit = booked
    ? { text: 'See booking', onPress: () => navigator.navigate('Consultation', { id: booked.id }) }
    : { text: 'Book a time', onPress: () => navigator.navigate('BookConsultation') };
  const action = assignedDoctorId ? visit : undefined;

  if (onGlp1)
    return {
      title: 'Already on a GLP-1',
      text: 'Your doctor will confirm it. Your doses then show here.',
      action,
    };
  if (visits.some(({ status }) => status === 'done'))
    return {
      title: 'No medicine for now',
      text: 'If your doctor prescribes one, it shows here.',
      action,
    };
  const text = action
    ? 'Your plan starts with a first consultation.'
    : 'The clinic is finding a doctor for you.';
  return { title: 'Meet your doctor', text, action };
}
