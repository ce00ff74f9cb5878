import { registerApp } from '@/components/root/registerApp';

import { cancelClickAfterDrag } from './browser/cancelClickAfterDrag';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { createScenarioAdapters } from './scenarios/createScenarioAdapters';

const scenarioName = new URLSearchParams(window.location.search).get('scenario');
const browserAdapters = createBrowserAdapters();

cancelClickAfterDrag();
registerApp(scenarioName === null ? browserAdapters : createScenarioAdapters(scenarioName, browserAdapters));
