import {useDispatch, useSelector} from 'react-redux';
import BottomActions from '../../components/common/BottomActions';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Logo from '../../components/common/Logo';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import Text from '../../components/common/Text';
import NewProjectSheet from '../../components/feature/projects/NewProjectSheet';
import ProjectCard from '../../components/feature/projects/ProjectCard';
import ProjectMenu from '../../components/feature/projects/ProjectMenu';
import {MAX_PROJECT_COUNT} from '../../constants/limits';
import {formatNumber} from '../../domain/formats';
import useDisclosure from '../../hooks/useDisclosure';
import useToast from '../../hooks/useToast';
import ROUTES from '../../navigator/config/routeNames';
import {selectProjectsNewestFirst} from '../../stores/slices/projects/selectors';
import {createProject} from '../../stores/slices/projects/thunks';
import {updateSettings} from '../../stores/slices/settings';
import styles from './Projects.style';

export default function ProjectsScreen({navigation}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const projects = useSelector(selectProjectsNewestFirst);
  const newProjectSheet = useDisclosure();
  const menu = useDisclosure();

  function openProject(project) {
    dispatch(updateSettings({activeProjectId: project.id}));
    navigation.navigate(ROUTES.ProjectTabs);
  }

  function openNewProjectSheet() {
    if (projects.length < MAX_PROJECT_COUNT) {
      newProjectSheet.open();
    } else {
      showToast({
        tone: 'error',
        message: `Tailslate holds up to ${formatNumber(MAX_PROJECT_COUNT)} projects. Delete an old one first.`,
      });
    }
  }

  return (
    <Screen>
      <Header title="Tailslate" leading={<Logo style={styles.logo} />}>
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate(ROUTES.Settings)}
        />
      </Header>
      {projects.length === 0 ? (
        <EmptyState
          icon="movie-open-outline"
          title="Create your first project."
          message="Log every take on set, then send post the sound report. It all works offline."
        />
      ) : (
        <ScrollContent>
          <Text role="heading" variant="bodyStrong">
            Projects
          </Text>
          {projects.map(project => (
            <ProjectCard
              key={project.id}
              project={project}
              onOpen={openProject}
              onOpenMenu={menu.openWith}
            />
          ))}
        </ScrollContent>
      )}
      <BottomActions>
        <Button
          label="New project"
          icon="plus"
          variant="primary"
          onPress={openNewProjectSheet}
        />
      </BottomActions>
      <NewProjectSheet
        isVisible={newProjectSheet.isVisible}
        projects={projects}
        onCreate={values => openProject(dispatch(createProject(values)))}
        onClose={newProjectSheet.close}
      />
      {menu.subject && (
        <ProjectMenu
          isVisible={menu.isVisible}
          project={menu.subject}
          onClose={menu.close}
        />
      )}
    </Screen>
  );
}
