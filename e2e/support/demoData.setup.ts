import {test as setup} from '@playwright/test';
import {seedDemoData} from '../../scripts/support/services';
import {getServerEnvironment} from './serviceUrls';

setup('seeds the demo data', () => {
  seedDemoData(getServerEnvironment());
});
