import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createApp } from './src/app/createApp.tsx';
import { ports } from './src/config/ports.ts';

const App = createApp(ports);
AppRegistry.registerComponent(name, () => App);
