import '@expo/metro-runtime';
import { createNativeServices } from './native';
import { readBuildSettings } from './native/buildSettings';
import { startApp } from './start';

startApp(createNativeServices(readBuildSettings()));
