import { MAX_NAME_LENGTH } from '../../../constants/checklists';
import { createTemplate, deleteTemplate } from '../../../tools/actions/editTemplates';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import ActionSheet from '../../Common/ActionSheet';
import { useToast } from '../../Common/useToast';
import { useEditRunner } from '../useEditRunner';

const TemplateMenu = ({ template, onClose }) => {
  const { t } = useTranslation();
  const runEdit = useEditRunner();
  const showToast = useToast();

  const duplicateTemplate = () => {
    const name = t('checklists.templates.copyName', { name: template.name });
    runEdit(createTemplate, {
      name: name.length > MAX_NAME_LENGTH ? template.name : name,
      items: template.items,
    });
  };

  const deleteWithUndo = async () => {
    if (!(await runEdit(deleteTemplate, { templateId: template.id }))) return;
    showToast({
      message: t('checklists.templates.deleted'),
      onUndo: () => runEdit(createTemplate, template),
    });
  };

  return (
    <ActionSheet
      isVisible
      title={template.name}
      onClose={onClose}
      actions={[
        {
          label: t('checklists.templates.duplicate'),
          icon: 'copy-outline',
          onPress: duplicateTemplate,
        },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDanger: true,
          onPress: deleteWithUndo,
        },
      ]}
    />
  );
};

export default TemplateMenu;
