import { registerRootComponent } from 'expo';

import App from './App';
import { productionServices } from './src/services/productionServices';
import { registerWidgetTasks } from './src/widget/registerWidgetTasks';

registerWidgetTasks(productionServices);
registerRootComponent(() => <App services={productionServices} />);
