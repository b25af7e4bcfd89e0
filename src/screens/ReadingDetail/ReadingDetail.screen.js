import {useState} from 'react';
import {useStore} from 'react-redux';
import {Button} from '../../components/common/Button';
import {DeleteButton} from '../../components/common/DeleteButton';
import {Dialog} from '../../components/common/Dialog';
import {KeyboardAvoider} from '../../components/common/KeyboardAvoider';
import {Screen} from '../../components/common/Screen';
import {ReadingForm} from '../../components/feature/readings/ReadingForm';
import {ReadingSummary} from '../../components/feature/readings/ReadingSummary';
import {SPACING} from '../../constants/theme';
import {useReadingDeletion} from '../../hooks/useReadingDeletion';
import {useReadingForm} from '../../hooks/useReadingForm';
import {selectReadingById, updateReading} from '../../stores/slices/readings';
import {showSuccessToast} from '../../utils/toast';

export function ReadingDetailScreen({route}) {
  const store = useStore();
  // Read once: a deleted reading must stay drawn during the exit transition.
  const [reading] = useState(() =>
    selectReadingById(store.getState(), route.params.id),
  );
  const form = useReadingForm(reading, saveChanges);
  const {discardGuard} = form;
  const {deleteImmediately} = useReadingDeletion();

  async function saveChanges(editedReading) {
    await store.dispatch(updateReading(editedReading)).unwrap();
    showSuccessToast('Saved');
  }

  async function deleteAndClose() {
    if (await deleteImmediately(reading.id)) {
      showSuccessToast('Reading deleted');
      discardGuard.closeScreen();
    }
  }

  return (
    <KeyboardAvoider>
      <Screen title="Reading">
        <ReadingForm
          form={form}
          header={<ReadingSummary reading={reading} />}
          paddingHorizontal={SPACING.lg}>
          <DeleteButton
            label="Delete"
            icon="trash-can-outline"
            confirmation={{
              title: 'Delete this reading?',
              message: `“${reading.label}” will be deleted. This can't be undone.`,
              confirmLabel: 'Delete',
            }}
            onDelete={deleteAndClose}
          />
          <Button
            label="Save changes"
            isDisabled={!form.isDirty}
            onPress={form.submitForm}
          />
        </ReadingForm>
      </Screen>
      <Dialog
        isVisible={discardGuard.isConfirming}
        title="Discard changes?"
        message="Your edits haven't been saved."
        {...discardGuard.confirmationProps}
      />
    </KeyboardAvoider>
  );
}
