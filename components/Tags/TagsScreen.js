import { useState } from 'react';

import maxLengths from '../../constants/maxLengths.json';
import { deleteTag, renameTag } from '../../tools/actions/editTags';
import { listTags } from '../../tools/database/tags';
import { findTagByName, isSameTagName } from '../../tools/domain/tags';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import ActionSheet from '../Common/ActionSheet';
import ConfirmSheet from '../Common/ConfirmSheet';
import Icon from '../Common/Icon';
import OfflineBanner from '../Common/OfflineBanner';
import PromptSheet from '../Common/PromptSheet';
import Screen from '../Common/Screen';
import { useSheets } from '../Common/useSheets';
import TagList from './TagList';

const TagsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const session = useSession();
  const [tag, setTag] = useState({ name: '' });
  const [targetName, setTargetName] = useState('');
  const { openSheet, getSheetProps } = useSheets();

  const openLibrary = (params) => navigation.popTo('Tabs', { screen: 'Library', params });

  const openMenu = (pressedTag) => {
    setTag(pressedTag);
    openSheet('menu');
  };

  const submitName = async (name) => {
    const targetTag = findTagByName(await listTags(session.database, session), name);
    if (!targetTag || isSameTagName(tag.name, name)) {
      await renameTag(session, { tag, name });
      return;
    }
    setTargetName(targetTag.name);
    openSheet('merge');
  };

  return (
    <Screen title={t('tags.title')} banner={<OfflineBanner />}>
      <TagList
        rowTrailing={<Icon name="ellipsis-horizontal" color="muted" />}
        emptyAction={{ actionLabel: t('tags.empty.action'), onAction: () => openLibrary() }}
        onPressTag={openMenu}
      />
      <ActionSheet
        {...getSheetProps('menu')}
        title={tag.name}
        actions={[
          {
            icon: 'images-outline',
            label: t('tags.showPhotos'),
            onPress: () => openLibrary({ tag }),
          },
          {
            icon: 'create-outline',
            label: t('common.rename'),
            onPress: () => openSheet('rename'),
          },
          {
            icon: 'trash-outline',
            label: t('common.delete'),
            isDanger: true,
            onPress: () => openSheet('delete'),
          },
        ]}
      />
      <PromptSheet
        {...getSheetProps('rename')}
        title={t('tags.renameTitle')}
        subtitle={t('tags.hint')}
        label={t('tags.name')}
        initialValue={tag.name}
        maxLength={maxLengths.PatchedTagNameRequest.name}
        onSubmit={submitName}
      />
      <ConfirmSheet
        {...getSheetProps('merge')}
        title={t('tags.merge.title', { target: targetName })}
        message={t('tags.merge.message', { name: tag.name, target: targetName })}
        confirmLabel={t('tags.merge.confirm')}
        isDanger={false}
        onConfirm={() => renameTag(session, { tag, name: targetName })}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        title={t('tags.delete.title', { name: tag.name })}
        message={t('tags.delete.message')}
        confirmLabel={t('tags.delete.confirm')}
        onConfirm={() => deleteTag(session, { tag })}
      />
    </Screen>
  );
};

export default TagsScreen;
