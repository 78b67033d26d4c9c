import {useColorScheme} from 'react-native';
import type * as Phone from './scheme';

const sheet = document.head.appendChild(document.createElement('style'));
let count = 0;

export const adaptive: typeof Phone.adaptive = (light, dark) => {
  const name = `--color-${++count}`;
  sheet.append(
    `:root {${name}: ${light}} @media (prefers-color-scheme: dark) {:root {${name}: ${dark}}}`,
  );
  return `var(${name})`;
};

export const useIsDark: typeof Phone.useIsDark = () => useColorScheme() === 'dark';
