import { consultationRoutes, prescribingRoutes } from '@stepwell/domain';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useMemberData, useMoment, usePorts, useProfile, useRead } from '../../../hooks/index.ts';
import { planOnDevice } from '../service/devicePlan.ts';
import { reconcileReminders } from '../service/reconcile.ts';
import { useReminderPermission } from './useReminderPermission.ts';

/** Plans again whenever a fact changes or the app comes to the front. The first reminder asks for permission. */
export function useKeptReminders(): void {
  const { notifier } = usePorts();
  const { storage, logs } = useMemberData();
  const { userId: id, zones } = useProfile();
  const { today, timeZone } = useMoment();
  const { permission, change } = useReminderPermission();
  const versions = useRead(prescribingRoutes.list, { params: { id } }).data;
  const visits = useRead(consultationRoutes.ofMember, { params: { id } }).data;
  const edits = useStore(logs.versions, ({ dose = 0, reminder = 0 }) => dose + reminder);
  const [shouldAsk, setShouldAsk] = useState(false);

  useEffect(() => {
    const reconcile = (): void =>
      void reconcileReminders(notifier, () => {
        const planned = planOnDevice(storage, logs);
        if (planned.length > 0 && AppState.currentState !== 'background') setShouldAsk(true);
        return planned;
      });
    reconcile();
    const appState = AppState.addEventListener(
      'change',
      state => state === 'active' && reconcile(),
    );
    return () => appState.remove();
  }, [notifier, storage, logs, versions, visits, edits, zones, today, timeZone, permission]);

  useEffect(() => {
    if (shouldAsk && permission === 'unasked') void change();
  }, [shouldAsk, permission, change]);
}
