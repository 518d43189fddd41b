import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { BrowserHost } from './BrowserHost';
import { DevPanel } from './DevPanel';

export function renderHost(rootElement: Element): void {
  const host = new BrowserHost();
  window.browserHost = host;
  const appRoot = createRoot(rootElement);
  let mountCount = 0;

  /** A new mount starts on the screen that suits the stored data. */
  function mountApp(): void {
    mountCount += 1;
    appRoot.render(<App key={mountCount} services={host.services} />);
  }
  mountApp();
  host.connectionListeners.addListener(mountApp);

  const panelElement = document.createElement('div');
  window.parent.document.querySelector('#panel')?.replaceChildren(panelElement);
  createRoot(panelElement).render(<DevPanel host={host} />);
}
