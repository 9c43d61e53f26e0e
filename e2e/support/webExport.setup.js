import { test as setUp } from '@playwright/test';

import { updateWebExport } from '../../dev/stack/webExport';

setUp('export the browser preview', () => updateWebExport());
