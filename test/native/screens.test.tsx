import { afterEach, beforeAll, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { features } from '../../apps/mobile/src/app/features.ts';
import { pathsFor, sampleAddress } from '../scenes/tour.ts';
import { newPhone } from './phone.tsx';

const ROLES = ['member', 'doctor', 'coach', 'support', 'admin'];
const phones = Object.fromEntries(ROLES.map(role => [role, newPhone()]));
const read = (role, url) => phones[role].read(url);

// React reports here whatever a screen throws, and libraries what they deprecate.
const complaints = [];
for (const level of ['error', 'warn'])
  jest
    .spyOn(console, level)
    .mockImplementation((...parts) => complaints.push(parts.join(' ').slice(0, 600)));
afterEach(() => expect([...new Set(complaints.splice(0))]).toEqual([]));

/** Charts draw only once they know their width. */
function layOut() {
  const layout = { x: 0, y: 0, width: 358, height: 700 };
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  ))
    fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
}

describe.each(ROLES)('as the %s', role => {
  const phone = phones[role];

  it('signs in', async () => {
    phone.launch();
    await phone.signIn(`${role}@stepwell.test`);
    expect(await screen.findAllByRole('tab')).not.toEqual([]);
  });

  it.each(pathsFor(role, features))('shows %s', async path => {
    phone.launch();
    await phone.open(await sampleAddress(path, role, read));
    layOut();
    expect(screen.getAllByRole('heading')).not.toEqual([]);
    expect(screen.queryByText('This could not be loaded')).toBeNull();
  });
});
