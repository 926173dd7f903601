import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useSelector} from 'react-redux';
import ROUTES from '../../../../navigator/config/routeNames';
import {selectActiveProject} from '../../../../stores/slices/projects/selectors';
import Header from '../../../common/Header';
import IconButton from '../../../common/IconButton';
import DayPicker from '../../days/DayPicker';

function ProjectHeader() {
  const navigation = useNavigation();
  const project = useSelector(selectActiveProject);
  return (
    <Header
      title={project.name}
      backLabel="Projects"
      onBack={() => navigation.popTo(ROUTES.Projects)}>
      <DayPicker projectId={project.id} />
      <IconButton
        icon="cog-outline"
        label="Project settings"
        onPress={() => navigation.navigate(ROUTES.ProjectSettings)}
      />
    </Header>
  );
}

export default memo(ProjectHeader);
