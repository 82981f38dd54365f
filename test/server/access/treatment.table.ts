import { OWNER_AND_CARE_TEAM } from './callers.ts';

export default {
  'GET /members/:id/report-receipts': { allow: OWNER_AND_CARE_TEAM },
  'POST /members/:id/report-receipts': { allow: ['doctor'], body: { reportIds: ['a-report'] } },
};
