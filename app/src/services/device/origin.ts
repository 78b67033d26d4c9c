/** The server that the app came from. A phone has none, so it asks for an address. */
export const ownServerUrl: string | null = null;
