import {
  doseText,
  type MessageCard,
  noEarlierThan,
  type PlanKind,
  type Prescription,
  PRESCRIPTION_STATUS_NAMES,
  prescriptionAt,
  shortDate,
  VISIT_MODE_NAMES,
} from '@stepwell/domain';
import { useMoment, useSession, useToday } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useConsultationsOf } from '../../consultations/hooks/useConsultations.ts';
import { useVisitWords } from '../../consultations/hooks/useVisitWords.ts';
import { usePlanVersions } from '../../plans/hooks/usePlanVersions.ts';
import { versionName } from '../../plans/wording.ts';
import { usePrescriptionVersions } from '../../prescribing/hooks/usePrescribing.ts';

/** A record that a message card can refer to. */
export interface CardTarget {
  card: MessageCard;
  title: string;
  detail: string;
  open: () => void;
}

function usePlanTargets(memberId: string, kind: PlanKind): CardTarget[] {
  const navigator = useNavigator();
  const today = useToday();
  return (usePlanVersions(memberId, kind).data?.items ?? []).map(plan => ({
    card: { kind: `${kind}_plan`, id: plan.id },
    title: versionName(plan),
    detail: `${plan.authorName} · ${shortDate(plan.date, today)}`,
    open: () => navigator.navigate('PlanVersion', { memberId, kind, version: plan.version }),
  }));
}

function usePrescriptionTargets(memberId: string): CardTarget[] {
  const navigator = useNavigator();
  const today = useToday();
  const isMember = useSession().account.role === 'member';
  const versions = usePrescriptionVersions(memberId).data?.items ?? [];
  const current = prescriptionAt(versions, noEarlierThan(versions, useMoment().now));
  // Only the version in force may read as the current order.
  const formatStatus = (prescription: Prescription): string => {
    const statusName = PRESCRIPTION_STATUS_NAMES[prescription.status];
    if (prescription === current) return statusName;
    if (prescription !== versions.at(-1)) return 'Earlier prescription';
    return prescription.status === 'active' ? 'To start' : statusName;
  };
  return versions.map(prescription => {
    const status = formatStatus(prescription);
    return {
      card: { kind: 'prescription', id: prescription.id },
      title: doseText(prescription),
      detail: `${status} · from ${shortDate(prescription.effectiveOn, today)}`,
      open: () =>
        isMember
          ? navigator.popTo('Tabs', { screen: 'Treatment' })
          : navigator.navigate('MemberRecord', { memberId, tab: 'prescription' }),
    };
  });
}

function useConsultationTargets(memberId: string): CardTarget[] {
  const navigator = useNavigator();
  const words = useVisitWords();
  return (useConsultationsOf(memberId).data?.items ?? [])
    .filter(({ status }) => status !== 'offered')
    .map(visit => ({
      card: { kind: 'consultation', id: visit.id },
      title: `${VISIT_MODE_NAMES[visit.mode]} consultation`,
      detail: `${words.when(visit)} · ${words.status(visit).text}`,
      open: () => navigator.navigate('Consultation', { id: visit.id }),
    }));
}

/** The member's records that the viewer may read, by card kind, oldest first. */
export function useCardTargets(memberId: string): Record<MessageCard['kind'], CardTarget[]> {
  return {
    prescription: usePrescriptionTargets(memberId),
    care_plan: usePlanTargets(memberId, 'care'),
    diet_plan: usePlanTargets(memberId, 'diet'),
    consultation: useConsultationTargets(memberId),
  };
}
