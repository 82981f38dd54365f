import { Problem } from '@stepwell/domain';
import { expect, it, vi } from 'vitest';
import { UnsavedDrafts } from './unsavedDrafts.ts';

const address = { authorId: 'ida', memberId: 'robin', key: 'review' };

function withText(text) {
  const drafts = new UnsavedDrafts();
  drafts.keep(address, { text });
  return Object.assign(drafts, { waiting: () => drafts.state.getState().drafts });
}

it('keeps text through a failure, and sends it as nobody but its author', async () => {
  const drafts = withText('So far');
  await drafts.saveAll('ida', () => Promise.reject(new Problem(401, 'unauthorized', 'Sign in.')));
  expect(drafts.waiting()).toMatchObject([{ values: { text: 'So far' }, failed: true }]);

  const send = vi.fn();
  await drafts.saveAll('cal', send);
  expect(send).not.toHaveBeenCalled();
  await drafts.saveAll('ida', send);
  expect(send).toHaveBeenCalledOnce();
  expect(drafts.waiting()).toEqual([]);
});

it('does not count as saved what was typed while a save was under way', async () => {
  const drafts = withText('So');
  await drafts.saveAll('ida', async () => drafts.keep(address, { text: 'So far' }));
  expect(drafts.waiting()).toMatchObject([{ values: { text: 'So far' } }]);
});

it('offers a refused draft again only after an edit', async () => {
  const drafts = withText('Far too much');
  const send = vi.fn().mockRejectedValueOnce(Problem.invalid({ values: 'Too long.' }));
  await drafts.saveAll('ida', send);
  await drafts.saveAll('ida', send);
  expect(drafts.waiting()).toMatchObject([{ refusal: 'Too long.' }]);

  drafts.keep(address, { text: 'Less' });
  await drafts.saveAll('ida', send);
  expect(drafts.waiting()).toEqual([]);
});

it('lets no save land after publishing', async () => {
  const drafts = withText('So');
  let finishSave;
  const slowSave = new Promise(resolve => (finishSave = resolve));
  const calls = [];
  void drafts.saveAll('ida', () => slowSave.then(() => calls.push('save')));
  const published = drafts.publish(address, async () => calls.push('publish'));
  await Promise.resolve();
  drafts.keep(address, { text: 'So far' });
  finishSave();
  await published;
  await drafts.saveAll('ida', async () => calls.push('late save'));
  expect(calls).toEqual(['save', 'publish']);
});

it('keeps the draft when publishing is refused', async () => {
  const drafts = withText('So far');
  await expect(drafts.publish(address, () => Promise.reject(new Error('Stale')))).rejects.toThrow();
  expect(drafts.waiting()).toHaveLength(1);
});
