import {BackHandler} from 'react-native';

/** Takes over Android's back button, for a step that no navigator holds. */
export function onBackButton(goBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack();
    return true;
  });
  return () => subscription.remove();
}
