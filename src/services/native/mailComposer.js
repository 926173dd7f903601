import Share from 'react-native-share';
import {createMailComposer} from '../mailComposer';

export function createNativeMailComposer() {
  return createMailComposer(Share);
}
