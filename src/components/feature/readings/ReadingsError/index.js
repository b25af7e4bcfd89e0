import {useSelector} from 'react-redux';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {NEWER_SCHEMA_ERROR_CODE} from '../../../../services/storage';
import {selectReadingsErrorCode} from '../../../../stores/slices/readings';
import {Button} from '../../../common/Button';
import {Notice} from '../../../common/Notice';

const TITLE = "Couldn't open your readings";
const NEWER_SCHEMA_MESSAGE =
  'They were saved by a newer version of Tactus. Update the app to see them. Nothing has been changed.';
const UNREADABLE_MESSAGE =
  "Tactus can't read its storage. Nothing has been deleted. Check that the phone has free space, then try again.";

export function ReadingsError({onRetry}) {
  const errorCode = useSelector(selectReadingsErrorCode);
  useAnnouncement(TITLE);
  return (
    <Notice
      icon="database-alert-outline"
      title={TITLE}
      message={
        errorCode === NEWER_SCHEMA_ERROR_CODE
          ? NEWER_SCHEMA_MESSAGE
          : UNREADABLE_MESSAGE
      }>
      <Button label="Try again" onPress={onRetry} />
    </Notice>
  );
}
