/* eslint-env jest */
import {act, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {Provider} from 'react-redux';
import {Visualizer} from '../../src/components/feature/visualizers/Visualizer';
import {DeviceContext} from '../../src/context/DeviceContext';
import {SessionContext} from '../../src/context/SessionContext';
import {useAppServices} from '../../src/hooks/useAppServices';
import {useListening} from '../../src/hooks/useListening';
import {createTestDevice} from '../support/createTestDevice';
import {playAudio} from '../support/playAudio';
import {advanceTime} from '../support/renderApp';

const LAYOUT = {
  width: 390,
  height: 844,
  top: 68,
  bottom: 624,
  centerX: 195,
  centerY: 346,
  radius: 160,
};

function ListeningVisualizer({onRender, ...props}) {
  useListening();
  return (
    <Profiler id="visualizer" onRender={onRender}>
      <Visualizer {...props} layout={LAYOUT} />
    </Profiler>
  );
}

function Services({children}) {
  const {store, session} = useAppServices();
  return (
    <Provider store={store}>
      <SessionContext value={session}>{children}</SessionContext>
    </Provider>
  );
}

// Reanimated's frame loop is global. Installing the fake timers again for each
// test would discard the job that unregisters the previous test's callback.
jest.useFakeTimers();

/** Renders one visualizer on the real store, session and detector, under fake timers. */
export async function renderVisualizer(id) {
  const device = await createTestDevice();
  const onRender = jest.fn();
  const createTree = isVisible => (
    <DeviceContext value={device}>
      <Services>
        <ListeningVisualizer
          id={id}
          isVisible={isVisible}
          onRender={onRender}
        />
      </Services>
    </DeviceContext>
  );
  render(createTree(true));
  await advanceTime();
  const {store} = screen.UNSAFE_getByType(Provider).props;

  return {
    device,
    onRender,
    dispatch: action => act(async () => store.dispatch(action)),
    play: samples => act(async () => playAudio(device.audioSource, samples)),
    setVisible: isVisible => screen.rerender(createTree(isVisible)),
  };
}
