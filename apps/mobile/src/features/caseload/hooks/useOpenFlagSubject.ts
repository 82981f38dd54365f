import { useNavigator } from '../../../navigation/index.ts';

const RECORD_TABS_BY_FLAG_KIND: Record<string, string> = {
  history_changed: 'prescription',
  history_urgent: 'prescription',
  new_member: 'prescription',
  already_on_glp1: 'prescription',
  step_review_due: 'prescription',
  missed_dose: 'logs',
  missed_in_a_row: 'logs',
  plan_review_due: 'plan',
  diet_plan_check: 'plan',
  slot_to_confirm: 'slots',
  note_to_sign: 'slots',
};

/** Opens the screen or tab where a flag is dealt with. Undefined if the overview already shows it. */
export function useOpenFlagSubject(memberId: string, kind: string): (() => void) | undefined {
  const navigator = useNavigator();
  const tab = RECORD_TABS_BY_FLAG_KIND[kind];
  if (kind === 'reply_overdue' || kind === 'passed_by_support')
    return () => navigator.navigate('StaffChat', { memberId });
  return tab ? () => navigator.setParams({ tab }) : undefined;
}
