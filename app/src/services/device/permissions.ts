import {Platform} from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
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

/** Asks if the system still lets us; otherwise answers at once. */
export async function requestPermission(ability: Ability): Promise<'granted' | 'denied'> {
  const answers = Object.values(await requestMultiple(NEEDS[ability]));
  return answers.some(answer => answer === 'granted' || answer === 'limited')
    ? 'granted'
    : 'denied';
}

/** Null in a browser, where a page cannot open its own site settings. */
export const openAppSettings: (() => Promise<void>) | null = () => openSettings('application');
