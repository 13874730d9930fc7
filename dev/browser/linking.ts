import type { LinkingOptions } from '@react-navigation/native';
import * as screens from '@/app/screens';
import type { Routes } from '@/types/routes';
import { routePath } from './routePath';

/** Gives each screen its address in the browser. */
export const linking: LinkingOptions<Routes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      ...Object.fromEntries(Object.keys(screens).map((name) => [name, routePath(name)])),
      Tabs: { screens: { Home: '', Money: 'money', Farm: 'farm', Moi: 'moi', People: 'people' } },
    },
  },
};
