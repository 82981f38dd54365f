/** A health store that tests steer. `answer` is what the member will say when asked. */
export const steeredHealth = {
  name: 'Health store',
  answer: 'granted',
  permission: 'none',
  /** By the instant at which the day starts. */
  counts: {},
  stretches: [],
  settingsOpened: 0,

  async access() {
    return this.permission;
  },
  async requestAccess() {
    this.permission = this.answer;
  },
  openSettings() {
    this.settingsOpened++;
  },
  async steps({ start }) {
    return this.counts[start];
  },
  async asleep() {
    return this.stretches;
  },
};
