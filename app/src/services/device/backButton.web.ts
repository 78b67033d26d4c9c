import type * as Phone from './backButton';

/** A browser's back button belongs to its history. */
export const onBackButton: typeof Phone.onBackButton = () => () => {};
