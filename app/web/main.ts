import {AppRegistry} from 'react-native';
import {z} from 'zod';
import {name} from '../app.json';
import {App} from '../src/App';

// The page's security policy forbids the code that zod would generate for a schema in frequent use.
z.config({jitless: true});

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
