const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const METRIC_TABS = ['measurement', 'water', 'sleep', 'activity'];

/** The path pattern of every tab and screen that `role` can open, and of the tabs inside them. */
export function listScreenPaths(features, role) {
  return features
    .flatMap(({ tabs = [], screens = [], recordTabs = [] }) => [
      ...tabs,
      ...screens,
      ...recordTabs.map(({ name, roles }) => ({ path: `members/:memberId/?tab=${name}`, roles })),
    ])
    .filter(({ roles }) => roles.includes(role))
    .flatMap(({ path }) =>
      path === 'metrics/:tab' ? METRIC_TABS.map(tab => `metrics/${tab}`) : path,
    );
}

/** Replaces the parameters in `path` with values from a member's record. `getJson` calls as that member. */
export async function fillPathParameters(path, getJson) {
  const { userId, assignedDoctorId } = await getJson('/profile');
  const getFirstId = async url => (await getJson(url)).items[0]?.id ?? UNKNOWN_ID;
  const getters = {
    ':memberId': () => userId,
    ':staffId': () => assignedDoctorId,
    ':id': () => getFirstId(`/${path.split('/')[0]}`),
    ':reviewId': () => getFirstId(`/members/${userId}/reviews`),
    ':kind': () => (path.startsWith('chat') ? 'doctor' : 'care'),
    ':version': () => 1,
    ':slot': () => 'lunch',
  };
  const segments = path
    .split('/')
    .map(segment => (segment.startsWith(':') ? getters[segment]() : segment));
  return (await Promise.all(segments)).join('/');
}

/** For each role, a screen's path and the name of a button on it that opens a sheet. */
export const SHEET_BUTTONS = {
  member: [
    ['weight', 'Log weight'],
    ['treatment', /^Log dose/],
    ['treatment', /^Check in/],
    ['treatment', 'Dose reminder'],
    ['food/add/:slot', /Create food/],
    ['chat/:kind', /^Link a plan/],
  ],
  doctor: [
    ['schedule', 'Offer slots'],
    ['schedule', /^Confirm/],
    ['schedule', /^Decline/],
    ['members/:memberId/?tab=prescription', /^Stay on/],
    ['members/:memberId/plans/:kind/draft', /Templates/],
    ['members/:memberId/messages', 'Saved replies'],
  ],
  coach: [['challenges', /^New challenge/]],
  support: [
    ['queue/:memberId', /^Notes/],
    ['queue/:memberId', 'Pass to the doctor'],
  ],
  admin: [
    ['staff', 'Add staff'],
    ['staff/:staffId', /Arrange cover/],
    ['staff/:staffId', 'Deactivate account'],
  ],
};
