import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import type { Reminders } from '@/features/briefing/reminders';
import { i18n } from '@/i18n/i18n';

const ID = 'morning-briefing';
/** Prebuild makes it. The status bar draws only a shape, so the full icon would be a blank disc. */
const STATUS_BAR_ICON = 'ic_launcher_monochrome';

export const reminders: Reminders = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async schedule(timestamp) {
    const channelId = await notifee.createChannel({ id: ID, name: i18n.t('briefing.title') });
    await notifee.createTriggerNotification(
      {
        id: ID,
        title: i18n.t('briefing.reminder.title'),
        body: i18n.t('briefing.reminder.body'),
        android: { channelId, smallIcon: STATUS_BAR_ICON, pressAction: { id: 'default' } },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp,
        repeatFrequency: RepeatFrequency.DAILY,
        // An inexact alarm fires in Doze too, and needs no special permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },
  cancel: () => notifee.cancelTriggerNotification(ID),
};
