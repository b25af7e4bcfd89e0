import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/**
 * Requires confirmation to leave the screen while `hasUnsavedChanges`. This
 * covers the Back button, Android's system back and the iOS back swipe.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isClosing, setIsClosing] = useState(false);

  function openConfirmation() {
    setIsConfirming(true);
  }

  function closeScreen() {
    setIsConfirming(false);
    setIsClosing(true);
  }

  usePreventRemove(hasUnsavedChanges && !isClosing, openConfirmation);

  // goBack() must run after the render that disables usePreventRemove.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  return {
    isConfirming,
    confirmationProps: {
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard',
      onCancel: () => setIsConfirming(false),
      onConfirm: closeScreen,
    },
    closeScreen,
    requestClose: hasUnsavedChanges ? openConfirmation : closeScreen,
  };
}
