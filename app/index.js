import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {hearNoticeTaps} from './src/services/device/notifications';

hearNoticeTaps();
AppRegistry.registerComponent(name, () => App);
