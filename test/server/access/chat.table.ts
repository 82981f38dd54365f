import { randomUUID } from 'node:crypto';
import { threadOf } from '../../scenes/chat.ts';
import { COACHES, DOCTORS, MEMBERS } from './callers.ts';

const REPLYING_STAFF = [...DOCTORS, ...COACHES, 'support'];
const doctorsThread = ({ owner }) => threadOf(owner, 'doctor');
const aReply = { id: randomUUID() };

export default {
  'GET /threads': { allow: [...MEMBERS, ...REPLYING_STAFF] },
  'GET /threads/:id/messages': { allow: ['owner', 'doctor'], params: doctorsThread },
  'POST /threads/:id/no-reply-needed': { allow: ['doctor'], params: doctorsThread },
  'GET /saved-replies': { allow: REPLYING_STAFF },
  'PUT /saved-replies/:id': { allow: REPLYING_STAFF, params: aReply, body: { text: 'Thanks.' } },
  'DELETE /saved-replies/:id': { allow: REPLYING_STAFF, params: aReply },
};
