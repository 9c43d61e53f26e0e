import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { MAX_NAME_LENGTH } from '../../constants/checklists';
import { createChecklist } from '../../tools/actions/editChecklists';
import { listTemplates } from '../../tools/database/checklists';
import { useDatabaseQuery } from '../../tools/hooks/useDatabaseQuery';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import Card from '../Common/Card';
import ErrorBanner from '../Common/ErrorBanner';
import PromptSheet from '../Common/PromptSheet';
import Sheet from '../Common/Sheet';
import { useAsyncAction } from '../Common/useAsyncAction';
import TemplateRow from './templates/TemplateRow';
import TemplatesEmptyState from './templates/TemplatesEmptyState';

const AddChecklistSheet = ({ projectId, onClose }) => {
  const navigation = useNavigation();
  const session = useSession();
  const { t } = useTranslation();
  const [isNaming, setIsNaming] = useState(false);
  const { data: templates = [], error, isLoading, retry } = useDatabaseQuery(listTemplates);

  const openNewChecklist = async (fields) => {
    const checklistId = await createChecklist(session, { projectId, ...fields });
    onClose();
    navigation.navigate('Checklist', { checklistId });
  };
  const { runAction: copyTemplate } = useAsyncAction(({ id, name, items }) =>
    openNewChecklist({ templateId: id, name, items }),
  );

  return (
    <>
      <Sheet
        isVisible={!isNaming && !isLoading}
        title={t('checklists.add.title')}
        footer={
          <Button
            variant="outline"
            icon="add"
            label={t('checklists.add.blank')}
            onPress={() => setIsNaming(true)}
          />
        }
        onClose={onClose}
      >
        <ErrorBanner error={error} onRetry={retry} />
        {templates.length === 0 && !error && <TemplatesEmptyState />}
        {templates.length > 0 && (
          <Card hasDividers>
            {templates.map((template) => (
              <TemplateRow
                key={template.id}
                template={template}
                onPress={() => copyTemplate(template)}
              />
            ))}
          </Card>
        )}
      </Sheet>
      <PromptSheet
        isVisible={isNaming}
        title={t('checklists.add.blank')}
        label={t('checklists.name')}
        placeholder={t('checklists.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        submitLabel={t('checklists.add.create')}
        onSubmit={(name) => openNewChecklist({ name })}
        onClose={onClose}
      />
    </>
  );
};

export default AddChecklistSheet;
