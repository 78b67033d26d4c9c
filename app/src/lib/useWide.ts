import {useWindowDimensions} from 'react-native';
import {WIDE} from 'theme';

/** Whether there is room for a permanent drawer and for tables. */
export const useWide = (): boolean => useWindowDimensions().width >= WIDE;
