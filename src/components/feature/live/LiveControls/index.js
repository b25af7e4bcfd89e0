import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {ROUTE_NAMES} from '../../../../constants/routeNames';
import {GRADIENTS, SPACING} from '../../../../constants/theme';
import {
  selectDisplayedBpm,
  selectIsPauseRequested,
  selectLockedConfidence,
  togglePause,
} from '../../../../stores/slices/live';
import {Button} from '../../../common/Button';
import {ButtonRow} from '../../../common/ButtonRow';
import {GradientFill} from '../../../common/GradientFill';
import {Meters} from '../Meters';
import {VisualizerPicker} from '../VisualizerPicker';
import {styles} from './style';

export function LiveControls({isVisible, visualizerId, onVisualizerChange}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const isPauseRequested = useSelector(selectIsPauseRequested);
  const bpm = useSelector(selectDisplayedBpm);
  const confidence = useSelector(selectLockedConfidence);

  return (
    <View style={styles.controls}>
      <View style={styles.fade}>
        <GradientFill
          colors={GRADIENTS.fadeToBackground}
          direction="vertical"
        />
      </View>
      <View style={[styles.column, styles.actions]}>
        <Meters isVisible={isVisible} />
        <ButtonRow>
          <Button
            variant="secondary"
            label={isPauseRequested ? 'Resume' : 'Pause'}
            icon={isPauseRequested ? 'play' : 'pause'}
            onPress={() => dispatch(togglePause())}
          />
          <Button
            label="Save"
            icon="bookmark-plus-outline"
            isDisabled={bpm === null}
            onPress={() =>
              navigation.navigate(ROUTE_NAMES.SAVE_READING, {bpm, confidence})
            }
          />
        </ButtonRow>
      </View>
      <View
        style={[
          styles.column,
          styles.pickerBar,
          {paddingBottom: Math.max(insets.bottom, SPACING.md)},
        ]}>
        <VisualizerPicker
          label="Visualizer"
          value={visualizerId}
          onChange={onVisualizerChange}
        />
      </View>
    </View>
  );
}
