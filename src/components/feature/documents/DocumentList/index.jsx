import {SectionList, View} from 'react-native';
import {describeDocument} from '../../../../domain/documents';
import IconButton from '../../../common/IconButton';
import ListRow from '../../../common/ListRow';
import Section from '../../../common/Section';
import styles from './style';

const KIND_ICONS = {callsheet: 'calendar-clock', script: 'script-text-outline'};

const renderSectionHeader = ({section}) => <Section title={section.title} />;

/** `sections` is a `groupDocuments` result. The rows of a section are drawn as one card. */
export default function DocumentList({sections, days, onOpen, onOpenMenu}) {
  const renderRow = ({item: document, index, section}) => (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        index === section.data.length - 1 && styles.lastRow,
      ]}>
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
    </View>
  );

  return (
    <SectionList
      sections={sections}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={renderSectionHeader}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
    />
  );
}
