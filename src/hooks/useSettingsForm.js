import {useDispatch, useSelector} from 'react-redux';
import {LOAD_STATUS} from '../constants/loadStatus';
import {
  loadSettings,
  selectSettings,
  selectSettingsLoadStatus,
  updateSettings,
} from '../stores/slices/settings';
import {showErrorToast} from '../utils/toast';

export function useSettingsForm() {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const loadStatus = useSelector(selectSettingsLoadStatus);

  async function saveSetting(name, value) {
    try {
      await dispatch(updateSettings({[name]: value})).unwrap();
    } catch {
      showErrorToast("Couldn't save setting");
    }
  }

  return {
    hasLoadFailed: loadStatus === LOAD_STATUS.FAILED,
    retryLoad: () => dispatch(loadSettings()),
    getControlProps: name => ({
      value: settings[name],
      onChange: value => saveSetting(name, value),
    }),
  };
}
