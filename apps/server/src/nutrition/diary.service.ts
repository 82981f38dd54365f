import { Injectable } from '@nestjs/common';
import {
  type DiaryComment,
  type Food,
  foodSearch,
  formatDate,
  futureError,
  momentIn,
  type NewDiaryComment,
  Problem,
} from '@stepwell/domain';
import { MessagesService } from '../chat/messages.service.ts';
import { LogReader } from '../logs/logReader.ts';
import type { Actor } from '../platform/access/actor.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { ProfileService } from '../profile/profile.service.ts';
import { DiaryCommentEntity } from './diaryComment.entity.ts';

// They are indexed for each request, so their number must not be able to stall the server.
const MOST_OWN_FOODS_SEARCHED = 1000;

@Injectable()
export class DiaryService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly logs: LogReader,
    private readonly profiles: ProfileService,
    private readonly messages: MessagesService,
    private readonly changes: Changes,
  ) {}

  async findFoods(ownerId: string, typed: string): Promise<Food[]> {
    const own = await this.logs.list(ownerId, 'food', { limit: MOST_OWN_FOODS_SEARCHED });
    return foodSearch(own.map(food => ({ ...food, ownerId })))(typed);
  }

  comments(memberId: string): Promise<DiaryComment[]> {
    return this.db.manager.find(DiaryCommentEntity, {
      where: { memberId },
      order: { createdAt: 'ASC' },
    });
  }

  comment(coach: Actor, memberId: string, { id, date, text }: NewDiaryComment): Promise<void> {
    return this.db.transaction(async tx => {
      const { timeZone } = await this.profiles.get(memberId, tx);
      const moment = momentIn(this.clock.now(), timeZone);
      const errors = futureError({ date }, moment);
      if (errors) throw Problem.invalid(errors);

      const [added] = await tx.sql<{ id: string }>`
        insert into diary_comments (member_id, id, date, text, author_id, author_name, created_at)
        values (${memberId}, ${id}, ${date}, ${text}, ${coach.id}, ${coach.displayName}, ${moment.now})
        on conflict do nothing returning id`;
      if (!added) return;
      const inChat = `On your food diary for ${formatDate(date, 'EEEE d MMMM')}: ${text}`;
      const thread = { memberId, kind: 'coach' } as const;
      await this.messages.post(tx, coach, thread, { kind: 'comment', text: inChat });
      this.changes.inRecord(tx, 'nutrition', memberId);
    });
  }
}
