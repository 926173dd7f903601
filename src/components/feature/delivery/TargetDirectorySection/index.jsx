import {useSelector} from 'react-redux';
import {toCalendarDate} from '../../../../domain/calendarDate';
import {
  getTargetDirectoryError,
  getUploadPath,
} from '../../../../domain/delivery/uploadPath';
import useSettings from '../../../../hooks/useSettings';
import {selectCurrentDay} from '../../../../stores/slices/days/selectors';
import {selectActiveProject} from '../../../../stores/slices/projects/selectors';
import Section from '../../../common/Section';
import ValidatedField from '../../../common/ValidatedField';
import PathTree from './PathTree';

const EXAMPLE_PROJECT = {id: '3f2a9c', name: 'Project name'};

/** The target directory, and the path that it gives the current day's report. */
export default function TargetDirectorySection() {
  const {settings, saveSettings} = useSettings();
  const project = useSelector(selectActiveProject);
  const day = useSelector(selectCurrentDay);
  const examplePath = getUploadPath({
    directory: settings.cloudFolder,
    project: project ?? EXAMPLE_PROJECT,
    day: day ?? {dayNumber: 1, date: toCalendarDate(Date.now())},
  });

  return (
    <Section
      title="Where reports go"
      footnote="The code in brackets keeps projects of the same name apart. Uploading a day again replaces its file.">
      <ValidatedField
        label="Target folder"
        placeholder="Top level"
        autoCapitalize="words"
        value={settings.cloudFolder}
        getError={getTargetDirectoryError}
        onSave={cloudFolder => saveSettings({cloudFolder})}
      />
      <PathTree path={examplePath} />
    </Section>
  );
}
