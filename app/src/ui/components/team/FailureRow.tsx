import { View } from 'react-native';

import { space } from '~common/theme';

import { ErrorText } from '../feedback';

/** An error among a card's rows, where the snackbar would be hidden behind the card. */
export function FailureRow({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
      <ErrorText message={message} />
    </View>
  );
}
