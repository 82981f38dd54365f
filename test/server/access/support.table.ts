import { callBackRoutes, callBackWindows, clinicRoutes } from '@stepwell/domain';
import { talkIn } from '../../scenes/chat.ts';
import { requestCallBack } from '../../scenes/support.ts';
import { MEMBERS } from './callers.ts';

async function anOpenChat({ clinic, owner }) {
  const talk = await talkIn(clinic, owner, 'support');
  await talk.say(owner, 'Hello');
  return talk;
}

async function aCallBack({ clinic, owner }) {
  const { items } = await owner.api(callBackRoutes.list);
  return items[0] ?? requestCallBack(clinic, owner);
}

const aClaimedCallBack = async scene =>
  scene.support.api(callBackRoutes.claim, { params: await aCallBack(scene) });

const onChat = { allow: ['support'], params: anOpenChat };

export default {
  'GET /support/queue': { allow: ['support'] },
  'GET /support/threads/:id': onChat,
  'POST /support/threads/:id/claim': onChat,
  'POST /support/threads/:id/transfer': { ...onChat, body: { agentId: null } },
  'POST /support/threads/:id/resolve': onChat,
  'POST /support/threads/:id/notes': { ...onChat, body: { text: 'A note' } },
  'POST /support/threads/:id/pass-to-doctor': { ...onChat, body: { text: 'A question' } },
  'GET /call-backs': { allow: [...MEMBERS, 'support'] },
  'POST /call-backs': {
    allow: MEMBERS,
    async body({ clinic, owner }) {
      const [window] = callBackWindows(await owner.api(clinicRoutes.get), clinic.clock.now());
      return { phone: '+44 20 7946 0123', topic: 'app', windowStart: window.from };
    },
  },
  'POST /call-backs/:id/cancel': { allow: ['owner'], params: aCallBack },
  'POST /call-backs/:id/claim': { allow: ['support'], params: aCallBack },
  'POST /call-backs/:id/outcome': {
    allow: ['support'],
    params: aClaimedCallBack,
    body: { outcome: 'no_answer' },
  },
};
