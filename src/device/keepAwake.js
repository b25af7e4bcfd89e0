import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

// The library has no reference count, so keep-awake must have one owner.
export const keepAwake = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};
