import { useEffect, useState } from 'react';

import { t } from '~common/translations';
import {
  askDevice,
  useAddPasskeyMutation,
  useBeginAddingPasskeyMutation,
  useBeginPasskeySignInMutation,
} from '~features/Passkeys';
import { useSession } from '~features/Session';
import { useVerifyMutation } from '~features/SignIn';
import { useNotice, useServices, useTask } from '~ui/hooks';

/** Undefined until the device has answered. `skip` avoids loading the passkey module. */
export function usePasskeySupport({ skip = false } = {}) {
  const { passkeys } = useServices();
  const [isAvailable, setIsAvailable] = useState<boolean>();
  useEffect(() => {
    if (!skip) passkeys.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [passkeys, skip]);
  return isAvailable;
}

export function useAddPasskey() {
  const { passkeys } = useServices();
  const [begin] = useBeginAddingPasskeyMutation();
  const [add] = useAddPasskeyMutation();
  const notify = useNotice();

  return useTask(async () => {
    const credential = await askDevice(passkeys.create(await begin().unwrap()));
    if (!credential) return;
    await add(credential).unwrap();
    notify(t('passkeys.added'));
  }, notify);
}

export function usePasskeySignIn() {
  const { passkeys } = useServices();
  const [begin] = useBeginPasskeySignInMutation();
  const [verify] = useVerifyMutation();
  const { signIn } = useSession();

  return useTask(async (email?: string) => {
    const passkey = await askDevice(passkeys.get(await begin().unwrap()));
    if (passkey) signIn(await verify({ email, passkey }).unwrap());
  });
}
