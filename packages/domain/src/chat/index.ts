export * from './events.ts';
export * from './message.ts';
export * from './openingHours.ts';
export * from './replyTime.ts';
export * from './routes.ts';
export * from './thread.ts';
