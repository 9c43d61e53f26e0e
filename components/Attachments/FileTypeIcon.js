import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/theme';
import { getFileExtension } from '../../tools/domain/fileNames';
import { useTheme } from '../../tools/hooks/useTheme';
import AppText from '../Common/AppText';
import Icon from '../Common/Icon';

const FILE_TYPES = [
  { icon: 'document-text', color: 'danger', extensions: ['pdf'] },
  { icon: 'grid', color: 'success', extensions: ['csv', 'numbers', 'ods', 'xls', 'xlsx'] },
  { icon: 'image', color: 'warning', extensions: ['heic', 'jpeg', 'jpg', 'png', 'webp'] },
];
const OTHER_FILE_TYPE = { icon: 'document', color: 'accent' };

const FileTypeIcon = ({ name }) => {
  const { colors } = useTheme();
  const extension = getFileExtension(name);
  const { icon, color } =
    FILE_TYPES.find(({ extensions }) => extensions.includes(extension)) ?? OTHER_FILE_TYPE;

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[`${color}Tint`] }]}>
      <Icon name={icon} color={color} size={20} />
      {Boolean(extension) && (
        <AppText variant="caption" color="body" numberOfLines={1} allowFontScaling={false}>
          {extension.toUpperCase()}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});

export default FileTypeIcon;
