import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/native/createDeviceServices';

// Created outside React, because Android remounts the root when it recreates the activity.
const services = createDeviceServices();

function DeviceApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => DeviceApp);
