const allow = ['admin'];

export default {
  'POST /admin/reassign': {
    allow,
    body: ({ owner, otherDoctor }) => ({ memberIds: [owner.id], toId: otherDoctor.id }),
  },
};
