import { useNavigation } from '@react-navigation/native';

import { usePermission } from '../../tools/hooks/usePermission';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import EmptyState from '../Common/EmptyState';

const LibraryEmptyState = ({ hasCriteria, isLocal, onClear }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const canCapture = usePermission('capture');

  return hasCriteria ? (
    <EmptyState
      icon="search-outline"
      isAboveKeyboard
      title={t('library.noMatch.title')}
      message={isLocal ? t('library.noMatch.localMessage') : t('library.noMatch.message')}
    >
      <Button variant="outline" label={t('library.noMatch.action')} onPress={onClear} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="images-outline"
      title={isLocal ? t('library.empty.localTitle') : t('library.empty.title')}
      message={t('library.empty.message')}
      actionLabel={canCapture && t('projects.takePhoto')}
      actionIcon="camera"
      onAction={() => navigation.navigate('Camera')}
    />
  );
};

export default LibraryEmptyState;
