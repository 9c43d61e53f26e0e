import { View } from 'react-native';

import { createThemedStyles } from '../../tools/hooks/useTheme';

const Divider = ({ style }) => <View style={[useStyles().divider, style]} />;

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));

export default Divider;
