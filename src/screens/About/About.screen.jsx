import {useState} from 'react';
import {SectionList, View} from 'react-native';
import {version} from '../../../package.json';
import Badge from '../../components/common/Badge';
import CardRow from '../../components/common/CardRow';
import ListRow from '../../components/common/ListRow';
import Logo from '../../components/common/Logo';
import Sheet from '../../components/common/Sheet';
import StackScreen from '../../components/common/StackScreen';
import Text from '../../components/common/Text';
import {joinDetails} from '../../domain/formats';
import useDisclosure from '../../hooks/useDisclosure';
import styles from './About.style';
import getLicenses from './licenses.generated';

function createSections() {
  const {fonts, libraries} = getLicenses();
  return [
    {title: 'Font licences', data: fonts},
    {title: 'Open-source libraries', data: libraries},
  ];
}

const describeEntry = entry => joinDetails(entry.version, entry.license);

function AppSummary() {
  return (
    <View style={styles.summary}>
      <Logo size={88} style={styles.logo} />
      <Text role="heading" variant="title">
        Tailslate
      </Text>
      <Text variant="small" color="textSecondary" isCentered>
        Sound reports for location mixers
      </Text>
      <View>
        <Badge label={`Version ${version}`} tone="accent" isUppercase={false} />
      </View>
    </View>
  );
}

function renderSectionHeader({section}) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      style={styles.sectionTitle}>
      {section.title}
    </Text>
  );
}

export default function AboutScreen() {
  const [sections] = useState(createSections);
  const licenseSheet = useDisclosure();
  const entry = licenseSheet.subject;

  const renderItem = ({item, index, section}) => (
    <CardRow index={index} rowCount={section.data.length}>
      <ListRow
        title={item.name}
        subtitle={describeEntry(item)}
        hasChevron
        onPress={() => licenseSheet.openWith(item)}
      />
    </CardRow>
  );

  return (
    <StackScreen title="About">
      <SectionList
        sections={sections}
        keyExtractor={item => `${item.name} ${item.version}`}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={AppSummary}
        renderSectionHeader={renderSectionHeader}
        renderItem={renderItem}
        contentContainerStyle={styles.content}
      />
      {entry && (
        <Sheet
          isVisible={licenseSheet.isVisible}
          title={entry.name}
          subtitle={describeEntry(entry)}
          onClose={licenseSheet.close}>
          <Text selectable variant="small" color="textSecondary">
            {entry.text}
          </Text>
        </Sheet>
      )}
    </StackScreen>
  );
}
