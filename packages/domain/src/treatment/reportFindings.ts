import type { Finding } from '../caseload/finding.ts';
import type { Log } from '../logs/registry.ts';
import { formatDate } from '../time/index.ts';
import { symptomText } from './symptoms.ts';

export type UrgentReport = Pick<Log<'symptom'>, 'id' | 'date' | 'symptom' | 'severity'>;

export function urgentSymptomFinding(report: UrgentReport): Finding {
  return {
    kind: 'urgent_symptom',
    evidence: `${report.id} ${report.symptom}`,
    urgency: 'urgent',
    text: `${symptomText(report)}, ${formatDate(report.date, 'd MMM')}`,
    audience: ['doctor'],
  };
}

/** The member's latest word on getting their medicine, while it is that they cannot. */
export function openSupplyProblem<Report extends Log<'supply'>>(
  latest: Report | undefined,
): Report | undefined {
  return latest?.solved ? undefined : latest;
}

export function supplyFindings(latest: Log<'supply'> | undefined): Finding[] {
  const problem = openSupplyProblem(latest);
  if (!problem) return [];
  const text = `Cannot get the medicine, ${formatDate(problem.date, 'd MMM')}`;
  return [
    { kind: 'no_supply', evidence: problem.id, urgency: 'today', text, audience: ['doctor'] },
  ];
}
