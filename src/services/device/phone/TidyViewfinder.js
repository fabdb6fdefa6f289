import { File } from 'expo-file-system';
import { Viewfinder } from '../camera/Viewfinder';

const deleteFile = (uri) => new File(uri).delete();

/** The camera leaves each full-size picture in the cache folder, which a day's visits would fill with a gigabyte. */
export const TidyViewfinder = (props) => <Viewfinder {...props} discardOriginal={deleteFile} />;
