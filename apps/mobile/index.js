import 'intl-pluralrules';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './src/app/App';
import { launch } from './src/app/launch';

const launched = launch();
AppRegistry.registerComponent('Conference', () => () => createElement(App, { launched }));
