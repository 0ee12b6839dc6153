// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { readBuildConfig } from './src/services/native/buildConfig';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerWidgetTask } from './src/widget/widgetTask';

const services = createNativeServices(readBuildConfig());

void registerWidgetTask(services);
registerRootComponent(() => createElement(App, { services }));
