import type * as Phone from './share';

export const shareText: typeof Phone.shareText = async message => {
  await navigator.clipboard.writeText(message);
  return 'copied';
};
