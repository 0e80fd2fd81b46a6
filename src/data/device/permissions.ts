import type { KeyValueStore, NotificationPermission } from '@domain/device';
import { Platform } from 'react-native';
import {
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';

const LAST_ANDROID_WITH_STORAGE_PERMISSION = 28;

const isGranted = (status: PermissionStatus) => status === 'granted' || status === 'limited';

export async function mayAddToGallery(): Promise<boolean> {
  if (Platform.OS === 'ios')
    return isGranted(await request(PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY));
  if (Number(Platform.Version) > LAST_ANDROID_WITH_STORAGE_PERMISSION) return true;
  return isGranted(await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE));
}

/** Android reports "denied" both before asking and after a refusal, so having asked is stored. */
export function createNotificationPermission(storage: KeyValueStore): NotificationPermission {
  const ASKED = 'askedForNotifications';
  return {
    async check() {
      const { status } = await checkNotifications();
      if (isGranted(status)) return 'granted';
      return status === 'denied' && !(await storage.getItem(ASKED)) ? 'unasked' : 'refused';
    },
    async request() {
      const { status } = await requestNotifications(['alert', 'sound']);
      await storage.setItem(ASKED, 'yes');
      return isGranted(status) ? 'granted' : 'refused';
    },
    openSystemSettings: () => openSettings('notifications'),
  };
}
