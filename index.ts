import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createPhone } from '@/services/device';

const device = createPhone();

registerRootComponent(() => createElement(App, { device }));
