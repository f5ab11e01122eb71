import App from '@paytide/mobile/App';
import { registerRootComponent } from 'expo';

import { devServices } from './devServices';
import { storeConflicts } from './examples/storeConflicts';
import { storeExample } from './examples/storeExample';
import { queryParameters } from './queryParameters';
import { installAccessibilityInfo } from './standIns/accessibilityInfo';
import WidgetsPage from './widgets/WidgetsPage';

installAccessibilityInfo();

if (queryParameters.get('page') === 'widgets') {
    registerRootComponent(WidgetsPage);
} else {
    // Transactions run in order, so the example is stored before the app reads the database.
    storeExample(queryParameters.get('example'));
    if (queryParameters.has('conflicts')) {
        storeConflicts();
    }
    registerRootComponent(() => <App services={devServices} />);
}
