import {View} from 'react-native';
import Banner from '../../components/common/Banner';
import BottomActions from '../../components/common/BottomActions';
import Button from '../../components/common/Button';
import ChipGroup from '../../components/common/ChipGroup';
import EmptyState from '../../components/common/EmptyState';
import DocumentFormSheet from '../../components/feature/documents/DocumentFormSheet';
import DocumentList from '../../components/feature/documents/DocumentList';
import DocumentMenu from '../../components/feature/documents/DocumentMenu';
import TabScreen from '../../components/feature/projects/TabScreen';
import {formatCount} from '../../domain/formats';
import useActiveProject from '../../hooks/useActiveProject';
import useDisclosure from '../../hooks/useDisclosure';
import useDocumentImport from '../../hooks/useDocumentImport';
import useDocumentList from '../../hooks/useDocumentList';
import useLayout from '../../hooks/useLayout';
import ROUTES from '../../navigator/config/routeNames';
import styles from './Documents.style';

const SCOPE_OPTIONS = [
  {value: 'day', label: 'This day'},
  {value: 'all', label: 'All days'},
];

function describeEmptyList({documentCount, currentDay}) {
  return documentCount === 0
    ? {
        title: 'No documents yet',
        message:
          'Import the script and call sheets as PDFs. They open on set with no connection.',
      }
    : {
        title: `Nothing for Day ${currentDay.dayNumber}`,
        message: `Import its call sheet or sides, or see ${formatCount(documentCount, 'other document')} under All days.`,
      };
}

export default function DocumentsScreen({navigation}) {
  const projectId = useActiveProject().project.id;
  const {isShort} = useLayout();
  const list = useDocumentList(projectId);
  const {days, documentCount, sections} = list;
  const {sheet, isPicking, error, pickDocument, saveDocument, dismissError} =
    useDocumentImport({projectId, days, documentCount});
  const menu = useDisclosure();
  const hasRows = sections.length > 0;

  const importAction = {
    label: 'Import PDF',
    icon: 'plus',
    variant: 'primary',
    isLoading: isPicking,
    onPress: pickDocument,
  };

  function completeImport(fields) {
    saveDocument(fields);
    list.revealDocument(fields);
  }

  return (
    <TabScreen>
      <View style={styles.toolbar}>
        <View style={styles.scope}>
          {documentCount > 0 && list.currentDay && (
            <ChipGroup
              label="Show documents of"
              isLabelHidden
              options={SCOPE_OPTIONS}
              value={list.scope}
              onChange={list.setScope}
            />
          )}
        </View>
        {hasRows && isShort && <Button isCompact {...importAction} />}
      </View>
      {error && (
        <View style={styles.banner}>
          <Banner
            tone="error"
            icon="file-alert-outline"
            message={error}
            action={{label: 'OK', onPress: dismissError}}
          />
        </View>
      )}
      {hasRows ? (
        <DocumentList
          sections={sections}
          days={days}
          onOpen={({id}) =>
            navigation.navigate(ROUTES.DocumentViewer, {documentId: id})
          }
          onOpenMenu={menu.openWith}
        />
      ) : (
        <EmptyState
          icon="file-document-multiple-outline"
          action={importAction}
          {...describeEmptyList(list)}
        />
      )}
      {hasRows && !isShort && (
        <BottomActions>
          <Button {...importAction} />
        </BottomActions>
      )}
      {sheet.subject && (
        <DocumentFormSheet
          isVisible={sheet.isVisible}
          title="New document"
          subtitle={sheet.subject.fileName}
          submitLabel="Add document"
          document={sheet.subject.document}
          days={days}
          onSave={completeImport}
          onClose={sheet.close}
        />
      )}
      {menu.subject && (
        <DocumentMenu
          isVisible={menu.isVisible}
          document={menu.subject}
          onEdited={list.revealDocument}
          onClose={menu.close}
        />
      )}
    </TabScreen>
  );
}
