import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {UNDO_TIMEOUT_MS} from '../constants/limits';
import {formatCount} from '../domain/formats';
import useToast from './useToast';

/** Holds the result of `saveImport`. Undo is available while the screen is open, and then in a toast. */
export default function useSavedImport() {
  const navigation = useNavigation();
  const showToast = useToast();
  const [savedImport, setSavedImport] = useState(null);

  useEffect(() => {
    if (savedImport) {
      const {addedCount, updatedCount, undoImport} = savedImport;
      return navigation.addListener('beforeRemove', () =>
        showToast({
          message: `${formatCount(addedCount + updatedCount, 'take')} imported`,
          action: {label: 'Undo', onPress: undoImport},
          durationMs: UNDO_TIMEOUT_MS,
        }),
      );
    }
  }, [navigation, savedImport, showToast]);

  function undoSavedImport() {
    savedImport.undoImport();
    setSavedImport(null);
    showToast({message: 'Import undone', tone: 'info'});
  }

  return {savedImport, setSavedImport, undoSavedImport};
}
