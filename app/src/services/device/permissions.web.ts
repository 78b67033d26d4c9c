import type * as Phone from './permissions';

async function tryDevice(constraints: MediaStreamConstraints): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia(constraints);
  stream.getTracks().forEach(track => track.stop());
}

async function tryLocation(): Promise<void> {
  await new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      resolve,
      error => (error.code === error.PERMISSION_DENIED ? reject(error) : resolve(null)),
      {maximumAge: Infinity, timeout: 0},
    ),
  );
}

/** A browser asks only when a page first uses the ability. */
export const requestPermission: typeof Phone.requestPermission = ability =>
  (ability === 'location'
    ? tryLocation()
    : tryDevice(ability === 'camera' ? {video: true} : {audio: true})
  ).then(
    () => 'granted',
    () => 'denied',
  );

/** Some browsers say `prompt` even after a yes for this visit, so only a refusal counts against it. */
export const hasPermission: typeof Phone.hasPermission = async ability => {
  const name = ability === 'location' ? 'geolocation' : ability;
  return (await navigator.permissions.query({name})).state !== 'denied';
};

export const openAppSettings: typeof Phone.openAppSettings = null;
