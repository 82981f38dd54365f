/** All that an export leaves out: each table, with the words that tell the member of it. */
export const STAFF_ONLY = {
  drafts: 'Drafts and unsigned consultation notes',
  prescriber_notes: 'The doctor’s planned dose steps, prescribing warnings and override reasons',
  flags: 'Flags on the care team’s worklist',
  flag_notes: 'The care team’s notes on those flags',
  caseload_entries: 'Your place on that worklist',
  support_notes: 'Support’s internal notes',
};
