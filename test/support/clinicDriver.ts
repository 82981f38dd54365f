import { randomUUID } from 'node:crypto';
import {
  type Api,
  createApi,
  dateIn,
  HOUR_MS,
  type Instant,
  type LogInput,
  type OwnShapeRecord,
  logRoutes,
  type LogType,
  msBetween,
  type PlainDate,
  type ProfileInput,
  profileRoutes,
  type Role,
  type Route,
  type Transport,
} from '@stepwell/domain';
import { Database, Jobs, type Server, Sessions, Users } from '@stepwell/server';
import type { SettableClock } from './clock.ts';
import type { Mailbox } from './mailbox.ts';

export interface Person {
  id: string;
  role: Role;
  email: string;
  displayName: string;
  /** A valid token, wherever the clock has been set. */
  token: () => Promise<string>;
  api: Api;
  /** For requests that the typed client would not make. It never rejects. */
  send: (method: Route['method'], url: string, body?: unknown) => ReturnType<Transport>;
  log: <T extends LogType>(type: T, id: string, fields: LogInput<T>) => Promise<OwnShapeRecord>;
}

export const A_PROFILE: ProfileInput = {
  displayName: 'Robin Vale',
  dob: '1984-03-01',
  sex: 'female',
  heightCm: 180,
  startWeightKg: 100,
  goalWeightKg: 80,
  activityLevel: 'moderate',
  foodPrefs: [],
  onGlp1: false,
  timeZone: 'UTC',
};

/** Works a real server from outside, as its people would. */
export class ClinicDriver {
  readonly clock: SettableClock;
  readonly mailbox: Mailbox;
  readonly db: Database;
  readonly transport: Transport;
  /** Calls without a token. */
  readonly api: Api;

  constructor(
    readonly server: Server,
    ports: { clock: SettableClock; mailer: Mailbox },
  ) {
    this.clock = ports.clock;
    this.mailbox = ports.mailer;
    this.db = server.get(Database);
    this.transport = async request => {
      const { statusCode, body, headers } = await server.inject(request);
      return {
        status: statusCode,
        json: String(headers['content-type']).includes('json')
          ? (JSON.parse(body) as unknown)
          : undefined,
      };
    };
    this.api = createApi(this.transport);
  }

  today(timeZone = 'UTC'): PlainDate {
    return dateIn(this.clock.now(), timeZone);
  }

  /** Runs the background work that is due. Twice, because one job can queue work for another. */
  async settle(): Promise<void> {
    await this.server.get(Jobs).runAll();
    await this.server.get(Jobs).runAll();
  }

  /** Staff take no new members unless told to. A member is not yet onboarded. */
  async addUser(user: Partial<Parameters<Users['create']>[1]> & { role: Role }): Promise<Person> {
    const defaults = {
      email: `${user.role}-${randomUUID().slice(0, 8)}@example.com`,
      displayName: `A ${user.role}`,
      takesNewMembers: false,
    };
    return this.actAs(await this.server.get(Users).create(this.db, { ...defaults, ...user }));
  }

  actAs({
    id,
    role,
    email,
    displayName,
  }: Pick<Person, 'id' | 'role' | 'email' | 'displayName'>): Person {
    let session: { since: Instant; token: Promise<string> } | undefined;
    const token = (): Promise<string> => {
      const now = this.clock.now();
      if (!session || Math.abs(msBetween(session.since, now)) > HOUR_MS) {
        session = { since: now, token: this.server.get(Sessions).start(this.db, { id, role }) };
      }
      return session.token;
    };
    const transport: Transport = async request =>
      this.transport({
        ...request,
        headers: { ...request.headers, authorization: `Bearer ${await token()}` },
      });
    const api = createApi(transport);

    return {
      ...{ id, role, email, displayName, token, api },
      send: (method, url, body) =>
        transport({
          method,
          url,
          body: JSON.stringify(body),
          headers: body === undefined ? {} : { 'content-type': 'application/json' },
        }),
      log: (type, logId, fields) =>
        api(logRoutes.put, {
          params: { type, id: logId },
          body: { editedAt: this.clock.now(), ...fields },
        }),
    };
  }

  async addMember(profile: Partial<ProfileInput> = {}): Promise<Person> {
    const body = { ...A_PROFILE, ...profile };
    const member = await this.addUser({ role: 'member', displayName: body.displayName });
    await member.api(profileRoutes.put, { body });
    return member;
  }
}
