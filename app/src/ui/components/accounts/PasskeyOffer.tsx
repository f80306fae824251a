import { useDispatch, useSelector } from 'react-redux';

import { t } from '~common/translations';
import { offerDeclined, selectOfferIsDue, usePasskeysQuery } from '~features/Passkeys';
import { Panel, Row } from '~ui/layouts';
import { IconText, Text } from '~ui/presentation';

import { Pill } from '../controls';
import { useAddPasskey, usePasskeySupport } from './usePasskeys';

/** Shows itself after a sign-in by code, to someone who has no passkey and could make one. */
export function PasskeyOffer() {
  const dispatch = useDispatch();
  const isDue = useSelector(selectOfferIsDue);
  const isPossible = usePasskeySupport({ skip: !isDue }) && isDue;
  const held = usePasskeysQuery(undefined, { skip: !isPossible }).currentData;
  const add = useAddPasskey();
  if (!isPossible || held?.passkeys.length !== 0) return null;

  return (
    <Panel>
      <IconText icon="fingerprint" variant="heading" tone="main" text={t('passkeys.offer')} />
      <Text variant="detail" tone="muted">
        {t('passkeys.offerDetail')}
      </Text>
      <Row wrap>
        <Pill kind="outlined" label={t('passkeys.add')} busy={add.busy} onPress={add.run} />
        <Pill kind="text" label={t('passkeys.notNow')} onPress={() => dispatch(offerDeclined())} />
      </Row>
    </Panel>
  );
}
