import { Controller } from '@nestjs/common';
import {
  inOwnShape,
  type OwnShapeRecord,
  type List,
  type LogRecord,
  logRoutes as routes,
  Problem,
  type Received,
  type Reply,
} from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { LogReader } from './logReader.ts';
import { LogWriter } from './logWriter.ts';

@Controller()
export class LogsController {
  constructor(
    private readonly reader: LogReader,
    private readonly writer: LogWriter,
  ) {}

  @Serves(routes.put)
  @Access('member')
  async put(
    @CurrentActor() member: Actor,
    @Input() { params, body }: Received<typeof routes.put>,
  ): Promise<OwnShapeRecord> {
    const change = { activityType: body.type, ...body, ...params, deleted: false };
    return inOwnShape(await this.writer.applyOne(member, change));
  }

  @Serves(routes.remove)
  @Access('member')
  remove(
    @CurrentActor() member: Actor,
    @Input() { params, query }: Received<typeof routes.remove>,
  ): Promise<LogRecord> {
    return this.writer.applyOne(member, { ...query, ...params, deleted: true });
  }

  @Serves(routes.push)
  @Access('member')
  async push(
    @CurrentActor() member: Actor,
    @Input() { body }: Received<typeof routes.push>,
  ): Promise<Reply<typeof routes.push>> {
    const outcomes = await this.writer.apply(member, body.changes);
    return {
      results: outcomes.map(outcome =>
        outcome instanceof Problem ? { problem: outcome.toDocument() } : { record: outcome },
      ),
    };
  }

  @Serves(routes.pull)
  @Access('member')
  pull(
    @CurrentActor() member: Actor,
    @Input() { query }: Received<typeof routes.pull>,
  ): Promise<Reply<typeof routes.pull>> {
    return this.reader.changesSince(member.id, query.since);
  }

  @Serves(routes.ofMember)
  @Access('member', 'doctor', 'coach')
  ofMember(
    @Input() { params, query }: Received<typeof routes.ofMember>,
  ): Promise<List<OwnShapeRecord>> {
    return this.reader.page(params.id, params.type, query);
  }
}
