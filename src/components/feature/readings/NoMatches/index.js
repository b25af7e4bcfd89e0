import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {Notice} from '../../../common/Notice';

export function NoMatches({searchText}) {
  useAnnouncement('No readings match');
  return (
    <Notice
      icon="magnify"
      message={`No readings match “${searchText.trim()}”.\nTry another word.`}
    />
  );
}
