import ChipGroup from '../../components/common/ChipGroup';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import StackScreen from '../../components/common/StackScreen';
import TextField from '../../components/common/TextField';
import useActiveProject from '../../hooks/useActiveProject';

const BIT_DEPTH_OPTIONS = [
  {value: null, label: 'Not set'},
  ...[16, 24, 32].map(value => ({value, label: `${value}-bit`})),
];

export default function ReportDetailsScreen() {
  const {project, saveProject} = useActiveProject();
  const bindField = field => ({
    value: project[field],
    onChangeText: text => saveProject({[field]: text}),
  });

  return (
    <StackScreen title="Report details">
      <ScrollContent>
        <Section
          title="Crew"
          footnote="Your own name, phone and mail are in Settings.">
          <TextField
            label="Boom operator"
            autoCapitalize="words"
            {...bindField('boomOperator')}
          />
          <TextField
            label="Director"
            autoCapitalize="words"
            {...bindField('director')}
          />
        </Section>
        <Section
          title="Recording"
          footnote="These print at the top of each report. An empty one is left out.">
          <TextField
            label="Recorder"
            placeholder="Make and model"
            autoCapitalize="words"
            {...bindField('recorder')}
          />
          <TextField
            label="Tone"
            placeholder="For example −20 dBFS"
            autoCapitalize="none"
            {...bindField('tone')}
          />
          <ChipGroup
            label="Bit depth"
            options={BIT_DEPTH_OPTIONS}
            value={project.bitDepth}
            onChange={bitDepth => saveProject({bitDepth})}
          />
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
