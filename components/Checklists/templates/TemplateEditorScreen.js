import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MAX_NAME_LENGTH } from '../../../constants/checklists';
import { GUTTER, spacing } from '../../../constants/theme';
import { saveTemplate } from '../../../tools/actions/editTemplates';
import { getTemplate } from '../../../tools/database/checklists';
import { useDatabaseQuery } from '../../../tools/hooks/useDatabaseQuery';
import { useSession } from '../../../tools/hooks/useSession';
import { useTranslation } from '../../../tools/hooks/useTranslation';
import Button from '../../Common/Button';
import FallbackScreen from '../../Common/FallbackScreen';
import FormField from '../../Common/FormField';
import Screen from '../../Common/Screen';
import { useAsyncAction } from '../../Common/useAsyncAction';
import { useDiscardGuard } from '../../Common/useDiscardGuard';
import { useToast } from '../../Common/useToast';
import TemplateItemList from './TemplateItemList';

const TemplateForm = ({ template }) => {
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: template?.name ?? '', items: template?.items ?? [] },
  });
  const { allowLeaving, discardSheet } = useDiscardGuard(formState.isDirty);

  const { runAction: submitForm, isPending } = useAsyncAction(async ({ name, items }) => {
    await saveTemplate(session, { template, name: name.trim(), items });
    showToast({ tone: 'success', message: t('checklists.templates.saved') });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t(template ? 'checklists.templates.edit' : 'checklists.templates.new')}
      footer={
        <Button
          label={t('checklists.templates.save')}
          isLoading={isPending}
          onPress={handleSubmit(submitForm)}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label={t('checklists.templates.name')}
        placeholder={t('checklists.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={!template}
        isRequired
        style={styles.name}
      />
      <TemplateItemList control={control} />
      {discardSheet}
    </Screen>
  );
};

const TemplateEditorScreen = ({ route }) => {
  const templateId = route.params?.templateId;
  const { t } = useTranslation();
  const query = useDatabaseQuery(getTemplate, { templateId });
  // The form keeps the version that it opened, so a teammate's change discards nothing typed.
  const [template, setTemplate] = useState(null);
  if (query.data && !template) setTemplate(query.data);

  if (templateId && !template) {
    return <FallbackScreen query={query} goneTitle={t('checklists.templates.gone')} />;
  }
  return <TemplateForm template={template} />;
};

const styles = StyleSheet.create({
  name: { paddingHorizontal: GUTTER, paddingTop: spacing.xs, paddingBottom: spacing.md },
});

export default TemplateEditorScreen;
