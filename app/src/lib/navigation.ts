import {useNavigation} from '@react-navigation/native';
import type {StackNavigationProp, StackScreenProps} from '@react-navigation/stack';

/** Each area adds its screens, and their parameters, from its `navigators/index.ts`. */
export interface ScreenParams {}

export type ScreenName = keyof ScreenParams;
export type ParamList = {[Name in ScreenName]: ScreenParams[Name]};
export type ScreenProps<Name extends ScreenName> = StackScreenProps<ParamList, Name>;

/** Any screen can be opened from any stack, so Back always returns to where the person was. */
export const useScreens = (): StackNavigationProp<ParamList> =>
  useNavigation<StackNavigationProp<ParamList>>();
