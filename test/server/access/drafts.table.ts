const allow = ['doctor', 'coach'];
const params = ({ owner }) => ({ id: owner.id, key: 'review' });

export default {
  'GET /members/:id/drafts': { allow },
  'PUT /members/:id/drafts/:key': { allow, params, body: { values: { text: 'So far' } } },
  'DELETE /members/:id/drafts/:key': { allow, params },
};
