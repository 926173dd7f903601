import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import Screen from '../../components/common/Screen';
import {selectDocumentById} from '../../stores/slices/documents/selectors';
import DocumentReader from './DocumentReader';

export default function DocumentViewerScreen({navigation, route}) {
  const document = useSelector(state =>
    selectDocumentById(state, route.params.documentId),
  );

  useEffect(() => {
    if (!document) {
      navigation.goBack();
    }
  }, [document, navigation]);

  return document ? <DocumentReader document={document} /> : <Screen />;
}
