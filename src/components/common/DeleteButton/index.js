import {useState} from 'react';
import {Button} from '../Button';
import {Dialog} from '../Dialog';

/**
 * Calls `onDelete` after the user confirms in a dialog.
 * `confirmation` is {title, message, confirmLabel}.
 */
export function DeleteButton({label, icon, confirmation, onDelete}) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        label={label}
        icon={icon}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        {...confirmation}
        isVisible={isConfirming}
        onCancel={() => setIsConfirming(false)}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
