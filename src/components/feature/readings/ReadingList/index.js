import {memo, useCallback, useEffect, useRef} from 'react';
import {FlatList, View} from 'react-native';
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

// In viewport heights. A new search or sort order renders all of these rows.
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
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [searchText, sortOrder]);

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
      ref={listRef}
      testID="reading-list"
      data={readings}
      renderItem={renderRow}
      ItemSeparatorComponent={RowSeparator}
      windowSize={WINDOW_SIZE}
      indicatorStyle="white"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={() => dispatch(loadNextPage())}
    />
  );
});
