import { z } from 'zod';
import { IdParams, listOf, optional, type Route } from '../api/index.ts';
import { DisplayName } from '../auth/index.ts';
import { Challenge, ChallengeWithLeaders, NewChallenge } from './challenge.ts';

export const challengeRoutes = {
  list: {
    method: 'GET',
    path: '/challenges',
    summary: 'The challenges that are open or ended within a year, latest end first',
    topic: 'challenges',
    reply: listOf(Challenge),
  },
  create: {
    method: 'POST',
    path: '/challenges',
    summary: 'Create a challenge for the whole clinic',
    topic: 'challenges',
    body: NewChallenge,
    reply: Challenge,
  },
  get: {
    method: 'GET',
    path: '/challenges/:id',
    summary: 'A challenge, with the caller’s progress and the leaderboard',
    topic: 'challenges',
    params: IdParams,
    reply: ChallengeWithLeaders,
  },
  remove: {
    method: 'DELETE',
    path: '/challenges/:id',
    summary: 'Delete a challenge that nobody has joined',
    topic: 'challenges',
    params: IdParams,
  },
  join: {
    method: 'POST',
    path: '/challenges/:id/join',
    summary: 'Join under one’s display name or another; joining again changes the name',
    topic: 'challenges',
    params: IdParams,
    body: z.object({ displayName: optional(DisplayName) }),
    reply: ChallengeWithLeaders,
  },
  leave: {
    method: 'POST',
    path: '/challenges/:id/leave',
    summary: 'Leave a challenge and its leaderboard',
    topic: 'challenges',
    params: IdParams,
    reply: ChallengeWithLeaders,
  },
} satisfies Record<string, Route>;
