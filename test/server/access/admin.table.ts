import { randomUUID } from 'node:crypto';

const allow = ['admin'];

const someDetails = () => ({ email: `${randomUUID()}@example.com`, displayName: 'Sam Reed' });

export default {
  'POST /admin/staff': { allow, body: () => ({ ...someDetails(), role: 'support' }) },
  'POST /admin/reassign': {
    allow,
    body: ({ owner, otherDoctor }) => ({ memberIds: [owner.id], toId: otherDoctor.id }),
  },
};
