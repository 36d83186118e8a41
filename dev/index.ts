import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

interface DevEntry {
  createDevApp: () => ComponentType;
}

/* eslint-disable @typescript-eslint/no-require-imports -- Each entry imports libraries that fail to load on the other platform. */
const { createDevApp } = (
  Platform.OS === 'web' ? require('./browser/createDevApp') : require('./phone/createDevApp')
) as DevEntry;

registerRootComponent(createDevApp());
