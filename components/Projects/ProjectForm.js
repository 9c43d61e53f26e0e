import { useNavigation } from '@react-navigation/native';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { createProject, updateProject } from '../../tools/actions/editProjects';
import {
  PROJECT_MAX_LENGTHS,
  buildProjectFormValues,
  parseProjectFormValues,
  pickChangedProjectFields,
} from '../../tools/domain/projectForm';
import { useSession } from '../../tools/hooks/useSession';
import { useTranslation } from '../../tools/hooks/useTranslation';
import Button from '../Common/Button';
import FormField from '../Common/FormField';
import Screen from '../Common/Screen';
import { useAsyncAction } from '../Common/useAsyncAction';
import { useDiscardGuard } from '../Common/useDiscardGuard';
import ClaimFields from './ClaimFields';
import DuplicateAddressBanner from './DuplicateAddressBanner';
import PinField from './PinField';

/** Edits `project`, or creates one when it is null. */
const ProjectForm = ({ project }) => {
  const navigation = useNavigation();
  const session = useSession();
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: buildProjectFormValues(project),
  });
  const address = useWatch({ control, name: 'address' });
  const { allowLeaving, discardSheet } = useDiscardGuard(formState.isDirty);

  const openProject = (projectId) => navigation.replace('Project', { projectId });

  const { runAction: saveProject, isPending } = useAsyncAction(async (values) => {
    const fields = parseProjectFormValues(values);
    if (!project) {
      const projectId = await createProject(session, fields);
      allowLeaving();
      openProject(projectId);
      return;
    }
    const changedFields = pickChangedProjectFields(
      parseProjectFormValues(formState.defaultValues),
      fields,
    );
    await updateProject(session, { projectId: project.id, fields: changedFields });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={project ? t('projects.editProject') : t('projects.newProject')}
      isScrollable
      footer={
        <Button
          label={project ? t('common.save') : t('projects.form.create')}
          isLoading={isPending}
          onPress={handleSubmit(saveProject)}
        />
      }
    >
      <FormField
        control={control}
        name="address"
        label={t('projects.fields.address')}
        placeholder={t('projects.form.addressPlaceholder')}
        icon="location-outline"
        autoFocus={!project}
        autoCapitalize="words"
        autoComplete="street-address"
        maxLength={PROJECT_MAX_LENGTHS.address}
        rules={{
          validate: (text, { name }) =>
            Boolean(text.trim() || name.trim()) || t('projects.form.addressRequired'),
        }}
      />
      {formState.dirtyFields.address && (
        <DuplicateAddressBanner
          address={address}
          excludedProjectId={project?.id}
          actionLabel={t('projects.form.openDuplicate')}
          onSelectProject={openProject}
        />
      )}
      <FormField
        control={control}
        name="name"
        label={t('projects.fields.name')}
        placeholder={t('projects.form.namePlaceholder')}
        maxLength={PROJECT_MAX_LENGTHS.name}
        rules={{ deps: 'address' }}
      />
      <Controller
        control={control}
        name="pin"
        render={({ field }) => <PinField value={field.value} onChange={field.onChange} />}
      />
      <ClaimFields control={control} />
      {discardSheet}
    </Screen>
  );
};

export default ProjectForm;
