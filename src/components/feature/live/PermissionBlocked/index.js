import {STATUS} from '../../../../constants/status';
import {STATUS_LABELS} from '../../../../constants/statusLabels';
import {GRADIENTS} from '../../../../constants/theme';
import {useDevice} from '../../../../context/DeviceContext';
import {Button} from '../../../common/Button';
import {GradientFill} from '../../../common/GradientFill';
import {Notice} from '../../../common/Notice';
import {LiveHeader} from '../LiveHeader';

export function PermissionBlocked() {
  const {microphonePermission} = useDevice();
  return (
    <>
      <GradientFill colors={GRADIENTS.screen} direction="fromTopRight" />
      <LiveHeader />
      <Notice
        icon="microphone-off"
        title={STATUS_LABELS[STATUS.DENIED]}
        message="Tactus needs the microphone to hear the beat. Nothing is recorded.">
        <Button
          label="Open Settings"
          onPress={() => microphonePermission.openSettings()}
        />
      </Notice>
    </>
  );
}
