import {SectionList, View} from 'react-native';
import {describeDocument} from '../../../../domain/documents';
import CardRow from '../../../common/CardRow';
import IconButton from '../../../common/IconButton';
import ListRow from '../../../common/ListRow';
import Section from '../../../common/Section';
import styles from './style';

const KIND_ICONS = {callsheet: 'calendar-clock', script: 'script-text-outline'};

const renderSectionHeader = ({section}) => <Section title={section.title} />;
const renderSectionFooter = () => <View style={styles.sectionFooter} />;

/** `sections` is a `groupDocuments` result. The rows of a section are drawn as one card. */
export default function DocumentList({sections, days, onOpen, onOpenMenu}) {
  const renderRow = ({item: document, index, section}) => (
    <CardRow index={index} rowCount={section.data.length}>
      <ListRow
        icon={KIND_ICONS[document.kind]}
        title={document.title}
        subtitle={describeDocument(document, days)}
        action={
          <IconButton
            icon="dots-vertical"
            label={`Options for ${document.title}`}
            onPress={() => onOpenMenu(document)}
          />
        }
        onPress={() => onOpen(document)}
      />
    </CardRow>
  );

  return (
    <SectionList
      sections={sections}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={renderSectionHeader}
      renderSectionFooter={renderSectionFooter}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
    />
  );
}
