import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/components/App';
import { deviceDependencies } from '../src/services/deviceDependencies';
import { createFakeCamera } from './fakeCamera';

const dependencies = { ...deviceDependencies, camera: createFakeCamera() };

registerRootComponent(() => createElement(App, { dependencies }));
