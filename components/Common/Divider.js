import { View } from 'react-native';

import { createThemedStyles } from '../../tools/hooks/useTheme';

const Divider = () => <View style={useStyles().divider} />;

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));

export default Divider;
