import {memo, useCallback} from 'react';
import {FlatList, View, useWindowDimensions} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useReadingDeletion} from '../../../../hooks/useReadingDeletion';
import {useStartOfToday} from '../../../../hooks/useStartOfToday';
import {
  loadNextPage,
  selectReadingsQuery,
  selectVisibleReadings,
} from '../../../../stores/slices/readings';
import {NoMatches} from '../NoMatches';
import {ReadingRow} from '../ReadingRow';
import {styles} from './style';

// Lower bounds in points, used only to estimate the number of visible rows.
const LIST_TOP = 200;
const MIN_ROW_HEIGHT = 92;
// In viewport heights. The default of 21 would mount 70 rows per keystroke.
const WINDOW_SIZE = 3;

function RowSeparator() {
  return <View style={styles.separator} />;
}

export const ReadingList = memo(function ReadingList({onOpen}) {
  const dispatch = useDispatch();
  const readings = useSelector(selectVisibleReadings);
  const {searchText, sortOrder} = useSelector(selectReadingsQuery);
  const {deleteWithUndo} = useReadingDeletion();
  const today = useStartOfToday();
  const {height} = useWindowDimensions();

  const renderRow = useCallback(
    ({item}) => (
      <ReadingRow
        reading={item}
        today={today}
        onOpen={onOpen}
        onDelete={deleteWithUndo}
      />
    ),
    [today, onOpen, deleteWithUndo],
  );

  if (readings.length === 0) {
    return <NoMatches searchText={searchText} />;
  }

  return (
    <FlatList
      // A new query starts at the top and first renders only the visible rows.
      key={`${sortOrder} ${searchText}`}
      testID="reading-list"
      data={readings}
      renderItem={renderRow}
      ItemSeparatorComponent={RowSeparator}
      initialNumToRender={Math.ceil((height - LIST_TOP) / MIN_ROW_HEIGHT)}
      windowSize={WINDOW_SIZE}
      indicatorStyle="white"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={() => dispatch(loadNextPage())}
    />
  );
});
