import { z } from 'zod';
import { Id, IdParams, listOf, requiredText, type Route, text } from '../api/index.ts';
import { Instant, PlainDate } from '../time/index.ts';
import { Food } from './food.ts';
import { LONGEST_FOOD_QUERY } from './search.ts';

export const NewDiaryComment = z.object({
  /** Made by the sender, so that sending a comment again adds nothing. */
  id: Id,
  date: PlainDate,
  text: requiredText(1000, 'Write a comment.'),
});
export type NewDiaryComment = z.infer<typeof NewDiaryComment>;

export const DiaryComment = NewDiaryComment.extend({ authorName: z.string(), createdAt: Instant });
export type DiaryComment = z.infer<typeof DiaryComment>;

export const nutritionRoutes = {
  foods: {
    method: 'GET',
    path: '/foods',
    summary: 'Bundled foods and the caller’s own that match a search, best first',
    topic: 'nutrition',
    query: z.object({ q: text(LONGEST_FOOD_QUERY).default('') }),
    reply: listOf(Food),
  },
  comments: {
    method: 'GET',
    path: '/members/:id/diary-comments',
    summary: 'The coach’s comments on a member’s food diary, oldest first',
    topic: 'nutrition',
    params: IdParams,
    reply: listOf(DiaryComment),
  },
  comment: {
    method: 'POST',
    path: '/members/:id/diary-comments',
    summary: 'Comment on one day of the diary; the comment also goes into the coach’s thread',
    topic: 'nutrition',
    params: IdParams,
    body: NewDiaryComment,
  },
} satisfies Record<string, Route>;
