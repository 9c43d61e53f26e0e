import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { GUTTER, spacing } from '../../../constants/theme';
import { listTemplates } from '../../../tools/database/checklists';
import { useDatabaseQuery } from '../../../tools/hooks/useDatabaseQuery';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import AppText from '../../Common/AppText';
import Button from '../../Common/Button';
import CardSegment from '../../Common/CardSegment';
import ErrorState from '../../Common/ErrorState';
import OfflineBanner from '../../Common/OfflineBanner';
import Screen from '../../Common/Screen';
import SkeletonList from '../../Common/SkeletonList';
import SlidingRow from '../../Common/SlidingRow';
import { usePullToRefresh } from '../../Common/usePullToRefresh';
import RowMenuButton from '../RowMenuButton';
import TemplateMenu from './TemplateMenu';
import TemplateRow from './TemplateRow';
import TemplatesEmptyState from './TemplatesEmptyState';

const TemplatesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  const [menuTemplate, setMenuTemplate] = useState(null);
  const { data: templates, error, isLoading, retry } = useDatabaseQuery(listTemplates);
  const openEditor = (templateId) => navigation.navigate('TemplateEditor', { templateId });

  const renderTemplate = ({ item: template, index }) => (
    <SlidingRow id={template.id} index={index}>
      <CardSegment isFirst={index === 0} isLast={index === templates.length - 1}>
        <TemplateRow
          template={template}
          icon="checkbox-outline"
          iconColor="accent"
          hasChevron={false}
          onPress={() => openEditor(template.id)}
          style={styles.row}
        />
        <RowMenuButton title={template.name} onPress={() => setMenuTemplate(template)} />
      </CardSegment>
    </SlidingRow>
  );

  const renderEmptyList = () => {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return isLoading ? <SkeletonList rowCount={4} /> : <TemplatesEmptyState />;
  };

  return (
    <Screen
      title={t('checklists.templates.title')}
      banner={<OfflineBanner />}
      footer={
        <Button icon="add" label={t('checklists.templates.new')} onPress={() => openEditor()} />
      }
    >
      <FlatList
        data={templates}
        renderItem={renderTemplate}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          templates?.length > 0 && (
            <AppText variant="detail" style={styles.hint}>
              {t('checklists.templates.hint')}
            </AppText>
          )
        }
        contentContainerStyle={styles.list}
        {...refreshProps}
      />
      {menuTemplate && (
        <TemplateMenu template={menuTemplate} onClose={() => setMenuTemplate(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  row: { flex: 1, minHeight: 72, paddingRight: 0 },
  hint: { paddingVertical: spacing.md },
});

export default TemplatesScreen;
