export { createServer, type Server } from './createServer.ts';
export { Sessions } from './platform/access/sessions.ts';
export { Users } from './platform/access/users.ts';
export { Database } from './platform/database/database.ts';
export { Jobs } from './platform/jobs.ts';
export { Clock, type Mail, Mailer, type Ports, systemClock } from './platform/ports.ts';
export { readSettings, type Settings } from './platform/settings.ts';
