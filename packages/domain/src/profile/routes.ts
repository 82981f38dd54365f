import { IdParams, type Route } from '../api/index.ts';
import { Profile, ProfileEdit, ProfileInput } from './profile.ts';

export const profileRoutes = {
  get: {
    method: 'GET',
    path: '/profile',
    summary: 'The member’s own profile; 404 before onboarding',
    topic: 'profile',
    reply: Profile,
  },
  put: {
    method: 'PUT',
    path: '/profile',
    summary: 'Save the whole profile; the first save is onboarding',
    topic: 'profile',
    body: ProfileInput,
    reply: Profile,
  },
  edit: {
    method: 'PATCH',
    path: '/profile',
    summary: 'Change some fields of the profile',
    topic: 'profile',
    body: ProfileEdit,
    reply: Profile,
  },
  ofMember: {
    method: 'GET',
    path: '/members/:id/profile',
    summary: 'A member’s profile',
    topic: 'profile',
    params: IdParams,
    reply: Profile,
  },
} satisfies Record<string, Route>;
