import {useDispatch, useSelector} from 'react-redux';
import {updateProject} from '../stores/slices/projects';
import {selectActiveProject} from '../stores/slices/projects/selectors';

export default function useActiveProject() {
  const dispatch = useDispatch();
  const project = useSelector(selectActiveProject);
  return {
    project,
    saveProject: changes =>
      dispatch(updateProject({projectId: project.id, changes})),
  };
}
