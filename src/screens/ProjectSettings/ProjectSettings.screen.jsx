import {useSelector} from 'react-redux';
import Card from '../../components/common/Card';
import LinkRow from '../../components/common/LinkRow';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import StackScreen from '../../components/common/StackScreen';
import MenuBarRow from '../../components/feature/settings/MenuBarRow';
import {formatCount, joinDetails} from '../../domain/formats';
import {formatFrameRate} from '../../domain/frameRates';
import {formatSampleRate} from '../../domain/sampleRates';
import useCast from '../../hooks/useCast';
import ROUTES from '../../navigator/config/routeNames';
import {selectAbbreviations} from '../../stores/slices/abbreviations/selectors';
import {selectDaysByProjectId} from '../../stores/slices/days/selectors';
import {selectActiveProject} from '../../stores/slices/projects/selectors';
import {selectTrackTemplate} from '../../stores/slices/trackTemplates/selectors';

export default function ProjectSettingsScreen() {
  const {
    id: projectId,
    name,
    frameRate,
    sampleRate,
  } = useSelector(selectActiveProject);
  const dayCount = useSelector(
    state => selectDaysByProjectId(state, projectId).length,
  );
  const trackCount = useSelector(
    state => selectTrackTemplate(state, projectId).length,
  );
  const abbreviationCount = useSelector(
    state => selectAbbreviations(state, projectId).length,
  );
  const castCount = useCast(projectId).availableCast.length;

  return (
    <StackScreen title="Project settings">
      <ScrollContent>
        <Section title="Logging">
          <Card>
            <LinkRow
              icon="tune-vertical"
              title="Tracks"
              subtitle={formatCount(trackCount, 'track')}
              route={ROUTES.TrackTemplate}
            />
            <LinkRow
              icon="account-multiple-outline"
              title="Cast"
              subtitle={formatCount(castCount, 'cast member')}
              route={ROUTES.Cast}
            />
            <LinkRow
              icon="lightning-bolt-outline"
              title="Abbreviations"
              subtitle={formatCount(abbreviationCount, 'shortcut')}
              route={ROUTES.Abbreviations}
            />
          </Card>
        </Section>
        <Section title="Project">
          <Card>
            <LinkRow
              icon="movie-open-outline"
              title="Name and format"
              subtitle={joinDetails(
                name,
                formatFrameRate(frameRate),
                formatSampleRate(sampleRate),
              )}
              route={ROUTES.ProjectFields}
            />
            <LinkRow
              icon="file-document-edit-outline"
              title="Report details"
              subtitle="Crew, recorder, bit depth and tone"
              route={ROUTES.ReportDetails}
            />
            <LinkRow
              icon="calendar-month-outline"
              title="Shooting days"
              subtitle={formatCount(dayCount, 'day')}
              route={ROUTES.Days}
            />
          </Card>
        </Section>
        <Section title="All projects">
          <Card>
            <MenuBarRow />
            <LinkRow
              icon="cog-outline"
              title="Settings"
              subtitle="Your details, paper size and cloud account"
              route={ROUTES.Settings}
            />
          </Card>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
