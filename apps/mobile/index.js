import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createApp } from './src/app/createApp.tsx';
import { ports } from './src/config/ports.ts';
import { keepRemindersComing } from './src/features/reminders/service/devicePlan.ts';

// Android can start this file with no screen, to deliver a reminder.
keepRemindersComing(ports);

const App = createApp(ports);
AppRegistry.registerComponent(name, () => App);
