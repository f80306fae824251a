import { View } from 'react-native';

import { colours } from '~common/theme';

/** A rule across a dark panel. */
export const Divider = () => <View style={{ height: 1, backgroundColor: colours.track }} />;
