import {useCallback} from 'react';
import {ActivityIndicator, Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {KeyboardAvoider} from '../../components/common/KeyboardAvoider';
import {Notice} from '../../components/common/Notice';
import {Screen} from '../../components/common/Screen';
import {ReadingList} from '../../components/feature/readings/ReadingList';
import {ReadingsError} from '../../components/feature/readings/ReadingsError';
import {ReadingsToolbar} from '../../components/feature/readings/ReadingsToolbar';
import {UndoBar} from '../../components/feature/readings/UndoBar';
import {LOAD_STATUS} from '../../constants/loadStatus';
import {ROUTE_NAMES} from '../../constants/routeNames';
import {COLORS} from '../../constants/theme';
import {useReadingsQuery} from '../../hooks/useReadingsQuery';
import {
  selectHasNoReadings,
  selectReadingsLoadStatus,
} from '../../stores/slices/readings';
import {styles} from './Readings.style';

export function ReadingsScreen({navigation}) {
  const {query, updateQuery, retryLoad} = useReadingsQuery();
  const loadStatus = useSelector(selectReadingsLoadStatus);
  const hasNoReadings = useSelector(selectHasNoReadings);

  const openReading = useCallback(
    id => {
      Keyboard.dismiss();
      navigation.navigate(ROUTE_NAMES.READING_DETAIL, {id});
    },
    [navigation],
  );

  function renderContent() {
    if (loadStatus === LOAD_STATUS.LOADING) {
      return (
        <ActivityIndicator
          aria-label="Loading"
          color={COLORS.accent}
          style={styles.spinner}
        />
      );
    }
    if (loadStatus === LOAD_STATUS.FAILED) {
      return <ReadingsError onRetry={retryLoad} />;
    }
    if (hasNoReadings) {
      return (
        <Notice
          icon="playlist-music"
          message="No saved readings yet. Tap Save while measuring."
        />
      );
    }
    return (
      <>
        <ReadingsToolbar query={query} onChange={updateQuery} />
        <ReadingList onOpen={openReading} />
      </>
    );
  }

  return (
    <KeyboardAvoider>
      <Screen title="Saved readings">
        {renderContent()}
        <UndoBar />
      </Screen>
    </KeyboardAvoider>
  );
}
