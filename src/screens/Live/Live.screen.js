import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {LiveMeasurement} from '../../components/feature/live/LiveMeasurement';
import {PermissionBlocked} from '../../components/feature/live/PermissionBlocked';
import {STATUS} from '../../constants/status';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useListening} from '../../hooks/useListening';
import {selectStatus} from '../../stores/slices/live';
import {styles} from './Live.style';

export function LiveScreen() {
  const isFocused = useIsFocused();
  const isDenied = useSelector(state => selectStatus(state) === STATUS.DENIED);
  useListening();
  useKeepAwake(isFocused);

  return (
    <View style={styles.screen}>
      {isDenied ? (
        <PermissionBlocked />
      ) : (
        <LiveMeasurement isVisible={isFocused} />
      )}
    </View>
  );
}
