import ProjectForm from './ProjectForm';
import ProjectLoader from './ProjectLoader';

const ProjectFormScreen = ({ route }) => {
  const projectId = route.params?.projectId;

  if (!projectId) return <ProjectForm project={null} />;
  return (
    <ProjectLoader
      projectId={projectId}
      renderProject={(project) => <ProjectForm project={project} />}
    />
  );
};

export default ProjectFormScreen;
