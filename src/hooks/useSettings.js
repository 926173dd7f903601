import {useDispatch, useSelector} from 'react-redux';
import {updateSettings} from '../stores/slices/settings';
import {selectSettings} from '../stores/slices/settings/selectors';

export default function useSettings() {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  return {settings, saveSettings: changes => dispatch(updateSettings(changes))};
}
