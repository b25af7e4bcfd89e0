import {useEffect, useState} from 'react';
import {useDevice} from '../context/DeviceContext';

export function useLowPower() {
  const {lowPower} = useDevice();
  const [isLowPower, setIsLowPower] = useState(false);
  useEffect(() => lowPower.subscribe(setIsLowPower), [lowPower]);
  return isLowPower;
}
