import {useState} from 'react';
import {updateProfile} from 'services/accounts';
import {useMe} from 'store';

export interface OwnName {
  name: string;
  setName(name: string): void;
  /** Saves the name, if it was changed, before the person goes on. */
  introduce(): Promise<void>;
}

/** A new account is named after its email, so the first screen asks for the real name. */
export function useOwnName(): OwnName {
  const me = useMe();
  const [name, setName] = useState(me.name);
  async function introduce(): Promise<void> {
    if (![me.name, ''].includes(name.trim())) {
      await updateProfile({name: name.trim()});
    }
  }
  return {name, setName, introduce};
}
