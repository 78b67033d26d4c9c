import {googleMapsApiKey} from '../../../app.json';

/** Android's map crashes unless the app was built with a key. */
export const hasGoogleMapsKey: boolean = googleMapsApiKey !== '';
