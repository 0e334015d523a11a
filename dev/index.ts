/* eslint-disable @typescript-eslint/no-require-imports -- each entry imports modules that throw on the other platform */
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browser/entry');
else require('./phoneEntry');
