import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/components/App';
import { deviceDependencies } from './src/services/deviceDependencies';

registerRootComponent(() => createElement(App, { dependencies: deviceDependencies }));
