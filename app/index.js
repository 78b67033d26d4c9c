import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {handleBackgroundNotices} from './src/services/device/notifications';

handleBackgroundNotices();
AppRegistry.registerComponent(name, () => App);
