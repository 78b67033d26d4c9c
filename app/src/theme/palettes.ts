export const light = {
  /** Carries only the bold 20 title and icons: white on it is 3.3 to 1. */
  header: '#e06c00',
  onHeader: '#ffffff',
  action: '#00843d',
  onAction: '#ffffff',
  accent: '#b35300',
  ground: '#f6f6f6',
  card: '#ffffff',
  text: '#1c1c1c',
  muted: '#666666',
  line: '#e0e0e0',
  outline: '#8a8a8a',
  pressed: 'rgba(0, 0, 0, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  toast: '#303030',
  onToast: '#ffffff',
  toastAction: '#ffb874',
  /** Text and its ground, for chips and notices. */
  tones: {
    good: {ink: '#006b31', ground: '#e1f4e8'},
    warn: {ink: '#9a4700', ground: '#ffeedd'},
    bad: {ink: '#b3261e', ground: '#fde7e5'},
    info: {ink: '#0b5cad', ground: '#e3effc'},
    neutral: {ink: '#555555', ground: '#ececec'},
  },
};

export type Palette = typeof light;

export const dark: Palette = {
  header: '#a84f00',
  onHeader: '#ffffff',
  action: '#4cc782',
  onAction: '#00210d',
  accent: '#ffb066',
  ground: '#121212',
  card: '#1f1f1f',
  text: '#f0f0f0',
  muted: '#ababab',
  line: '#383838',
  outline: '#858585',
  pressed: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  toast: '#ececec',
  onToast: '#1c1c1c',
  toastAction: '#9a4700',
  tones: {
    good: {ink: '#7fdca6', ground: '#143523'},
    warn: {ink: '#ffbe80', ground: '#42280f'},
    bad: {ink: '#ffaba3', ground: '#481c19'},
    info: {ink: '#9cc8fa', ground: '#152f4b'},
    neutral: {ink: '#c8c8c8', ground: '#333333'},
  },
};
