import { randomUUID } from 'node:crypto';
import { clinicRoutes } from '@stepwell/domain';

const allow = ['admin'];
const createDetails = () => ({ email: `${randomUUID()}@example.com`, displayName: 'Sam Reed' });
const onNewDoctor = { allow, params: ({ clinic }) => clinic.addUser({ role: 'doctor' }) };
const toOtherDoctor = ({ otherDoctor }) => ({ toId: otherDoctor.id });

export default {
  'GET /admin/staff': { allow },
  'POST /admin/staff': { allow, body: () => ({ ...createDetails(), role: 'support' }) },
  'PUT /admin/staff/:id': {
    ...onNewDoctor,
    body: () => ({ ...createDetails(), takesNewMembers: false }),
  },
  'POST /admin/staff/:id/transfer': { ...onNewDoctor, body: toOtherDoctor },
  'PUT /admin/staff/:id/cover': {
    ...onNewDoctor,
    body: ({ clinic, otherDoctor }) => ({
      coverId: otherDoctor.id,
      from: clinic.today(),
      to: clinic.today(),
    }),
  },
  'DELETE /admin/staff/:id/cover': onNewDoctor,
  'POST /admin/staff/:id/deactivate': { ...onNewDoctor, body: toOtherDoctor },
  'POST /admin/staff/:id/reactivate': onNewDoctor,
  'GET /admin/members': { allow },
  'POST /admin/reassign': {
    allow,
    body: ({ owner, otherDoctor }) => ({ memberIds: [owner.id], toId: otherDoctor.id }),
  },
  'GET /admin/audit': { allow },
  'PUT /clinic': { allow, body: ({ admin }) => admin.api(clinicRoutes.get) },
};
