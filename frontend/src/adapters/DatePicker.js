import { Platform } from 'react-native';
import DatePickerDialog from './DatePickerDialog';
import DatePickerSheet from './DatePickerSheet';

/** The system picker for `mode` "date" or "time". It is open while it is mounted. */
export default Platform.select({ android: DatePickerDialog, ios: DatePickerSheet });
