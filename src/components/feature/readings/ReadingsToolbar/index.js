import {Pressable, View} from 'react-native';
import {SORT_ORDERS} from '../../../../constants/readings';
import {COLORS} from '../../../../constants/theme';
import {Icon} from '../../../common/Icon';
import {Input} from '../../../common/Input';
import {SegmentedControl} from '../../../common/SegmentedControl';
import {styles} from './style';

const SORT_OPTIONS = [
  {value: SORT_ORDERS.DATE, label: 'By date'},
  {value: SORT_ORDERS.BPM, label: 'By BPM'},
];

export function ReadingsToolbar({query, onChange}) {
  const hasSearchText = query.searchText !== '';
  return (
    <View style={styles.toolbar}>
      <View style={styles.search}>
        <Input
          label="Search labels"
          placeholder="Search labels"
          value={query.searchText}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={searchText => onChange({searchText})}
          style={[styles.searchInput, hasSearchText && styles.clearableInput]}
        />
        <View style={styles.searchIcon}>
          <Icon name="magnify" color={COLORS.textMuted} />
        </View>
        {hasSearchText && (
          <Pressable
            role="button"
            aria-label="Clear search"
            onPress={() => onChange({searchText: ''})}
            style={({pressed}) => [
              styles.clearButton,
              pressed && styles.pressed,
            ]}>
            <Icon name="close-circle" size={20} color={COLORS.textMuted} />
          </Pressable>
        )}
      </View>
      <SegmentedControl
        label="Sort order"
        options={SORT_OPTIONS}
        value={query.sortOrder}
        onChange={sortOrder => onChange({sortOrder})}
      />
    </View>
  );
}
