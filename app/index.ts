import '../src/platform/crash-reports';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { launch } from '../src/state/launch';
import { Root } from './Root';

// A background launch mounts no component, and needs the container all the same.
const launched = launch();

registerRootComponent(() => createElement(Root, launched));
