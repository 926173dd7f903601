import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {formatDayLabel} from '../../../../domain/calendarDate';
import {formatCount, joinDetails} from '../../../../domain/formats';
import {formatFrameRate} from '../../../../domain/frameRates';
import {formatSampleRate} from '../../../../domain/sampleRates';
import {selectDaysByProjectId} from '../../../../stores/slices/days/selectors';
import {selectProjectTakeCount} from '../../../../stores/slices/takes/selectors';
import Badge from '../../../common/Badge';
import Card from '../../../common/Card';
import IconButton from '../../../common/IconButton';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import styles from './style';

export default function ProjectCard({project, onOpen, onOpenMenu}) {
  const latestDay = useSelector(state =>
    selectDaysByProjectId(state, project.id).at(-1),
  );
  const takeCount = useSelector(state =>
    selectProjectTakeCount(state, project.id),
  );
  const progress = latestDay
    ? joinDetails(formatDayLabel(latestDay), formatCount(takeCount, 'take'))
    : 'No days yet';

  return (
    <View>
      <Touchable
        label={`Open ${project.name}`}
        accessibilityHint={progress}
        onPress={() => onOpen(project)}>
        <Card isPadded>
          <View style={styles.titles}>
            <Text variant="cardTitle" numberOfLines={2}>
              {project.name}
            </Text>
            {project.production !== '' && (
              <Text variant="small" color="textSecondary" numberOfLines={1}>
                {project.production}
              </Text>
            )}
          </View>
          <View style={styles.details}>
            <View style={styles.badges}>
              <Badge
                label={formatFrameRate(project.frameRate)}
                tone="accent"
                isUppercase={false}
              />
              <Badge
                label={formatSampleRate(project.sampleRate)}
                isUppercase={false}
              />
            </View>
            <Text variant="caption" color="textSecondary">
              {progress}
            </Text>
          </View>
        </Card>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${project.name}`}
        onPress={() => onOpenMenu(project)}
        style={styles.menuButton}
      />
    </View>
  );
}
