import { NavigationBar } from '@zoontek/react-native-navigation-bar';
import { StatusBar } from 'react-native';

import type { SystemBars } from '../types';

export const systemBars: SystemBars = {
  setHidden(isHidden) {
    StatusBar.setHidden(isHidden, 'fade');
    NavigationBar.setHidden(isHidden);
  },
  setScheme: scheme =>
    NavigationBar.setBarStyle(
      scheme === 'dark' ? 'light-content' : 'dark-content',
    ),
};
