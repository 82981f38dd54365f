import { expect, it } from 'vitest';
import { weeklyCourse } from './course.fixture.ts';
import { prescriptionNews } from './news.ts';

const newsOf = ({ versions }, acknowledged) => {
  const news = prescriptionNews(versions, acknowledged);
  return news && [news.before?.id, news.after.id, ...news.noted.map(({ note }) => note)];
};

it('tells of a first prescription until it is acknowledged', () => {
  expect(newsOf(weeklyCourse({ note: 'Welcome' }), 0)).toEqual([undefined, 'v1', 'Welcome']);
  expect(newsOf(weeklyCourse(), 1)).toBeUndefined();
});

it('does not let a hold hide an unread change or its note', () => {
  const course = weeklyCourse().prescribe({ doseMg: 0.5, note: 'Up' }).prescribe({ note: 'Stay' });
  expect(newsOf(course, 1)).toEqual(['v1', 'v3', 'Up', 'Stay']);
  expect(newsOf(course, 2)).toEqual(['v2', 'v3', 'Stay']);
});

it('mentions a cancelled change only to a member who had read it', () => {
  const course = weeklyCourse()
    .prescribe({ doseMg: 0.5, startDate: '2027-02-04', note: 'Up' })
    .prescribe({ doseMg: 0.25 });
  expect(newsOf(course, 1)).toEqual(['v1', 'v3']);
  expect(newsOf(course, 2)).toEqual(['v2', 'v3']);
});
