// As in server/main.ts. The browser and Jest tests run the schemas uncompiled, as phones do.
import 'zod/compile';

import { configureGlobal } from 'fast-check';
import { init } from 'i18next';

import { i18nOptions } from '../../locales/options';

configureGlobal({ seed: 20270108 });
await init(i18nOptions);
