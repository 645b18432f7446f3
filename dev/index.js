import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import App from '../frontend/App';
import { createDevServices } from './createDevServices';

const servicesPromise = createDevServices();

function DevApp() {
  const [services, setServices] = useState(null);

  useEffect(() => {
    servicesPromise.then(setServices);
  }, []);

  return services && <App services={services} />;
}

registerRootComponent(DevApp);
