// Each lazily loaded entry module imports this one, which keeps these texts out of the first load.
import i18next from 'i18next';

import * as en from './en/deferred';
import * as he from './he/deferred';

i18next.addResourceBundle('en', 'translation', en);
i18next.addResourceBundle('he', 'translation', he);
