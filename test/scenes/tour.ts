/** The address pattern of every tab and screen that a role can open. */
export function pathsFor(role, features) {
  return features
    .flatMap(({ tabs = [], screens = [] }) => [...tabs, ...screens])
    .filter(({ roles }) => roles.includes(role))
    .map(({ path }) => path);
}

/**
 * Fills a pattern's blanks from the sample member's record.
 * `read(role, url)` answers a GET as the sample person with that role.
 */
export async function sampleAddress(path, role, read) {
  const { userId } = await read('member', '/profile');
  const firstId = async (reader, url) => (await read(reader, url)).items[0].id;
  const blanks = {
    memberId: () => userId,
    id: () => firstId('member', `/${path.split('/')[0]}`),
    reviewId: () => firstId('member', `/members/${userId}/reviews`),
    threadId: async () =>
      (await read('member', '/threads')).items.find(({ kind }) => [kind, 'member'].includes(role))
        .id,
    kind: () => 'care',
    version: () => 1,
    slot: () => 'lunch',
    tab: () => 'water',
  };
  const parts = path
    .split('/')
    .map(part => (part.startsWith(':') ? blanks[part.slice(1)]() : part));
  return (await Promise.all(parts)).join('/');
}
