import '@expo/metro-runtime';
import { createNativeServices } from './native';
import { startApp } from './start';

startApp(createNativeServices());
