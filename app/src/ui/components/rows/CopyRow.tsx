import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { t } from '~common/translations';

import { Pill } from '../controls';
import { ListRow } from './ListRow';

export function CopyRow({ label, value }: { label: string; value: string }) {
  const [copiedValue, setCopiedValue] = useState<string>();
  const copied = copiedValue === value;

  const copy = async () => {
    if (await setStringAsync(value)) setCopiedValue(value);
  };

  return (
    <ListRow
      label={label}
      detail={value}
      trailing={
        <Pill
          kind="text"
          icon={copied ? 'check' : 'content-copy'}
          label={t(copied ? 'common.copied' : 'common.copy')}
          spokenLabel={t(copied ? 'common.copiedNamed' : 'common.copyNamed', { name: label })}
          onPress={() => void copy()}
        />
      }
    />
  );
}
