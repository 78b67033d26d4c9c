import {Appearance, DynamicColorIOS, Platform, useColorScheme} from 'react-native';

// Android resolves a view's colour once, when it is mounted, so following the system there would
// leave the open screens half light and half dark. It keeps the scheme of the launch.
const FOLLOWS = Platform.OS === 'ios';
const darkAtLaunch = Appearance.getColorScheme() === 'dark';

/** A colour that the platform itself switches, so styles stay plain and no screen is drawn anew. */
export function adaptive(light: string, dark: string): string {
  if (FOLLOWS) {
    // Views and SVG take it wherever they take text, but most libraries' types ask for text.
    return DynamicColorIOS({light, dark}) as unknown as string;
  }
  return darkAtLaunch ? dark : light;
}

export function useIsDark(): boolean {
  const scheme = useColorScheme();
  return FOLLOWS ? scheme === 'dark' : darkAtLaunch;
}
