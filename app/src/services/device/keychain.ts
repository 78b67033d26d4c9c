import * as Keychain from 'react-native-keychain';

const service = 'workplace.tokens';

let known: string | null | undefined;

export async function readSecret(): Promise<string | null> {
  if (known === undefined) {
    const entry = await Keychain.getGenericPassword({service});
    known ??= entry ? entry.password : null;
  }
  return known;
}

export async function writeSecret(secret: string | null): Promise<void> {
  known = secret;
  await (secret === null
    ? Keychain.resetGenericPassword({service})
    : Keychain.setGenericPassword('workplace', secret, {
        service,
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }));
}
