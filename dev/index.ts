import { registerApp } from '@/components/root/registerApp';

import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { createScenarioAdapters } from './scenarios/createScenarioAdapters';

const scenarioName = new URLSearchParams(window.location.search).get('scenario');
const browserAdapters = createBrowserAdapters();

registerApp(scenarioName === null ? browserAdapters : createScenarioAdapters(scenarioName, browserAdapters));
