import {ScrollView, View} from 'react-native';
import {useLiveLayout} from '../../../../hooks/useLiveLayout';
import {useVisualizerSelection} from '../../../../hooks/useVisualizerSelection';
import {Visualizer} from '../../visualizers/Visualizer';
import {LiveControls} from '../LiveControls';
import {LiveHeader} from '../LiveHeader';
import {Readout} from '../Readout';
import {TempoAnnouncer} from '../TempoAnnouncer';
import {styles} from './style';

/** It scrolls only when large text makes the controls too tall for the screen. */
export function LiveMeasurement({isVisible}) {
  const {layout, radius, onScreenLayout, onReadoutLayout} = useLiveLayout();
  const [visualizerId, setVisualizerId] = useVisualizerSelection();
  return (
    <ScrollView
      bounces={false}
      overScrollMode="never"
      contentContainerStyle={styles.content}>
      <View style={styles.content} onLayout={onScreenLayout}>
        {layout && (
          <Visualizer id={visualizerId} layout={layout} isVisible={isVisible} />
        )}
        <LiveHeader />
        <View style={styles.readout} onLayout={onReadoutLayout}>
          <Readout radius={radius} />
          {isVisible && <TempoAnnouncer />}
        </View>
        <LiveControls
          isVisible={isVisible}
          visualizerId={visualizerId}
          onVisualizerChange={setVisualizerId}
        />
      </View>
    </ScrollView>
  );
}
