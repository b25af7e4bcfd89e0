import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/common/Button';
import {Confirmation} from '../../components/common/Confirmation';
import {Sheet} from '../../components/common/Sheet';
import {ReadingForm} from '../../components/feature/readings/ReadingForm';
import {SaveHeader} from '../../components/feature/readings/SaveHeader';
import {SPACING} from '../../constants/theme';
import {useReadingForm} from '../../hooks/useReadingForm';
import {insertReading} from '../../stores/slices/readings';
import {createDraftReading} from '../../utils/reading';
import {showSuccessToast} from '../../utils/toast';

const TITLE = 'Save reading';

export function SaveReadingScreen({route}) {
  const dispatch = useDispatch();
  const [draft] = useState(() => createDraftReading(route.params));
  const form = useReadingForm(draft, saveReading);
  const {discardGuard} = form;

  async function saveReading(reading) {
    await dispatch(insertReading(reading)).unwrap();
    // Live has its controls at the bottom.
    showSuccessToast('Saved', {position: 'top'});
  }

  return (
    <Sheet label={TITLE} onRequestClose={discardGuard.requestClose}>
      {discardGuard.isConfirming ? (
        // Not a Dialog: iOS would have to dismiss two native modals at once.
        <Confirmation
          title="Discard this reading?"
          message="The tempo and your text will be lost."
          {...discardGuard.confirmationProps}
        />
      ) : (
        <ReadingForm
          form={form}
          header={<SaveHeader title={TITLE} reading={draft} />}
          paddingHorizontal={SPACING.xl}>
          <Button
            label="Cancel"
            variant="secondary"
            onPress={discardGuard.closeScreen}
          />
          <Button label="Save" onPress={form.submitForm} />
        </ReadingForm>
      )}
    </Sheet>
  );
}
