/** react-native-web derives AppState from this event and `visibilityState`. */
export function dispatchVisibilityChange() {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function simulateBackground(controls) {
  controls.subscribe(changes => {
    if (!('isBackground' in changes)) {
      return;
    }
    if (changes.isBackground) {
      Object.defineProperty(document, 'visibilityState', {
        configurable: true,
        value: 'hidden',
      });
    } else {
      delete document.visibilityState;
    }
    dispatchVisibilityChange();
  });
}
