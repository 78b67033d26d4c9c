import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

export type Ability = 'location' | 'camera' | 'microphone';

const {ANDROID, IOS} = PERMISSIONS;

const NEEDS: Record<Ability, Permission[]> =
  Platform.OS === 'ios'
    ? {location: [IOS.LOCATION_WHEN_IN_USE], camera: [IOS.CAMERA], microphone: [IOS.MICROPHONE]}
    : {
        // Android wants both asked together, and may grant only the approximate one.
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
        camera: [ANDROID.CAMERA],
        microphone: [ANDROID.RECORD_AUDIO],
      };

const allows = (answers: Record<string, PermissionStatus>): boolean =>
  Object.values(answers).some(answer => answer === 'granted' || answer === 'limited');

/** Asks if the system still lets us; otherwise answers at once. */
export async function requestPermission(ability: Ability): Promise<'granted' | 'denied'> {
  return allows(await requestMultiple(NEEDS[ability])) ? 'granted' : 'denied';
}

/** Never shows a question. */
export const hasPermission = async (ability: Ability): Promise<boolean> =>
  allows(await checkMultiple(NEEDS[ability]));

/** Null in a browser, where a page cannot open its own site settings. */
export const openAppSettings: (() => Promise<void>) | null = () => openSettings('application');
