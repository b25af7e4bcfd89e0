import {ScrollView} from 'react-native';
import {Button} from '../../components/common/Button';
import {Card} from '../../components/common/Card';
import {DeleteButton} from '../../components/common/DeleteButton';
import {InlineError} from '../../components/common/InlineError';
import {Screen} from '../../components/common/Screen';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {SwitchRow} from '../../components/common/SwitchRow';
import {VisualizerPicker} from '../../components/feature/live/VisualizerPicker';
import {PrivacyStatement} from '../../components/feature/settings/PrivacyStatement';
import {SettingsSection} from '../../components/feature/settings/SettingsSection';
import {BPM_RANGES} from '../../constants/bpmRanges';
import {useReadingDeletion} from '../../hooks/useReadingDeletion';
import {useSettingsForm} from '../../hooks/useSettingsForm';
import {styles} from './Settings.style';

const BPM_RANGE_OPTIONS = Object.entries(BPM_RANGES).map(
  ([value, {minBpm, maxBpm}]) => ({value, label: `${minBpm}–${maxBpm}`}),
);

const DELETE_ALL_CONFIRMATION = {
  title: 'Delete all saved readings?',
  message: "This can't be undone.",
  confirmLabel: 'Delete all',
};

export function SettingsScreen() {
  const {hasLoadFailed, retryLoad, getControlProps} = useSettingsForm();
  const {deleteAll} = useReadingDeletion();

  return (
    <Screen title="Settings">
      <ScrollView indicatorStyle="white" contentContainerStyle={styles.content}>
        {hasLoadFailed && (
          <Card style={styles.errorCard}>
            <InlineError message="Couldn't load your settings. Tactus is using the defaults." />
            <Button label="Try again" onPress={retryLoad} />
          </Card>
        )}
        <SettingsSection title="Default visualizer">
          <Card style={styles.pickerCard}>
            <VisualizerPicker
              label="Default visualizer"
              {...getControlProps('defaultVisualizer')}
            />
          </Card>
        </SettingsSection>
        <SettingsSection title="BPM range">
          <SegmentedControl
            label="BPM range"
            options={BPM_RANGE_OPTIONS}
            {...getControlProps('bpmRange')}
          />
        </SettingsSection>
        <SettingsSection title="While measuring">
          <Card style={styles.switchCard}>
            <SwitchRow
              label="Keep screen awake"
              {...getControlProps('keepAwake')}
            />
            <SwitchRow
              label="Haptic tick on beat"
              {...getControlProps('hapticBeat')}
            />
          </Card>
        </SettingsSection>
        <SettingsSection title="Privacy">
          <PrivacyStatement />
        </SettingsSection>
        <DeleteButton
          label="Delete all saved readings"
          confirmation={DELETE_ALL_CONFIRMATION}
          onDelete={deleteAll}
        />
      </ScrollView>
    </Screen>
  );
}
