import type * as Phone from './origin';

export const ownServerUrl: typeof Phone.ownServerUrl = window.location.origin;
