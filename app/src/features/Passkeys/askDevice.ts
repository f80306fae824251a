import { toApiError } from '~common/api';
import { t } from '~common/translations';

/** How a browser, then iOS and Android, report that the person closed the prompt. */
const DISMISSED = /NotAllowedError|AbortError|cancel/i;
const ALREADY_HELD = /InvalidStateError|exclude/i;

/** The device's answer to a passkey prompt, or null if the person changed their mind. */
export async function askDevice<Answer>(prompt: Promise<Answer>): Promise<Answer | null> {
  try {
    return await prompt;
  } catch (error) {
    if (DISMISSED.test(String(error))) return null;
    const reason = ALREADY_HELD.test(String(error)) ? 'alreadyHeld' : 'deviceFailed';
    throw { ...toApiError(error), message: t(`passkeys.${reason}`) };
  }
}
