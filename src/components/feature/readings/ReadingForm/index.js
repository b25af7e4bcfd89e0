import {useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {
  MAX_LABEL_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../../../constants/readings';
import {useScrollToFocusedField} from '../../../../hooks/useScrollToFocusedField';
import {getDefaultLabel} from '../../../../utils/reading';
import {ButtonRow} from '../../../common/ButtonRow';
import {Field} from '../../../common/Field';
import {InlineError} from '../../../common/InlineError';
import {styles} from './style';

/**
 * Renders the `form` of useReadingForm. `header` scrolls with the fields, and
 * `children` are the buttons, which stay visible above the keyboard.
 */
export function ReadingForm({form, header, paddingHorizontal, children}) {
  const {scrollViewProps, getFieldProps} = useScrollToFocusedField();
  const noteInputRef = useRef(null);

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingHorizontal}]}
        {...scrollViewProps}>
        {header}
        <Field
          control={form.control}
          name="label"
          label="Label"
          maxLength={MAX_LABEL_LENGTH}
          placeholder={getDefaultLabel(form.reading)}
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => noteInputRef.current.focus()}
          {...getFieldProps('label')}
        />
        <Field
          ref={noteInputRef}
          control={form.control}
          name="note"
          label="Note"
          caption="Note (optional)"
          maxLength={MAX_NOTE_LENGTH}
          multiline
          placeholder="Key, set position, where you heard it"
          {...getFieldProps('note')}
        />
      </ScrollView>
      <View style={[styles.footer, {paddingHorizontal}]}>
        {form.errorMessage && <InlineError message={form.errorMessage} />}
        <ButtonRow>{children}</ButtonRow>
      </View>
    </>
  );
}
