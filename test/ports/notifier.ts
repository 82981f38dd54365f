/** Records what a phone would be asked to do. Tests steer it through `allowed`, `answer` and `tap`. */
export function recordingNotifier() {
  const listeners = new Set();
  const recorder = {
    calls: [],
    held: new Map(),
    allowed: 'denied',
    /** What the member says when asked. */
    answer: 'granted',
    tap: kind => listeners.forEach(listener => listener(kind)),

    async schedule(reminder) {
      if (Date.parse(reminder.at) <= Date.now()) throw new Error('The time must be in the future.');
      recorder.calls.push(['schedule', reminder.id]);
      recorder.held.set(reminder.id, reminder);
    },
    async cancel(id) {
      recorder.calls.push(['cancel', id]);
      recorder.held.delete(id);
    },
    async cancelAll() {
      recorder.calls.push(['cancelAll']);
      recorder.held.clear();
    },
    scheduledIds: async () => [...recorder.held.keys()],
    permission: async () => recorder.allowed,
    async requestPermission() {
      recorder.calls.push(['requestPermission']);
      recorder.allowed = recorder.answer;
    },
    async openSettings() {
      recorder.calls.push(['openSettings']);
    },
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onDelivery(topUp) {
      recorder.deliver = id => {
        recorder.held.delete(id);
        return topUp();
      };
    },
  };
  return recorder;
}

export const notifier = recordingNotifier();
