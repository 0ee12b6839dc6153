import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { DevMenu } from './menu/DevMenu';

export function DevApp({ services }: { services: Services }) {
  return (
    <>
      <App services={services} />
      <DevMenu services={services} />
    </>
  );
}
