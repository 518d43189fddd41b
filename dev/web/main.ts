/// <reference types="vite/client" />
import './desk.css';
import './host.css';

const wideWindow = window.matchMedia('(min-width: 820px)');
const root = document.querySelector('#root');
const deskTemplate = document.querySelector('template');

async function startHost(): Promise<void> {
  if (!root || !deskTemplate) {
    throw new Error('index.html lacks #root or the desk template');
  }
  // The desk's iframe loads this page again at a phone's width.
  if (wideWindow.matches) {
    root.append(deskTemplate.content);
    return;
  }
  document.body.classList.toggle(
    'insets',
    window.location.search.includes('insets'),
  );
  await (await import('./prepareBrowser')).prepareBrowser();
  // Skia's modules read CanvasKit when they are imported.
  (await import('./renderHost')).renderHost(root);
}

wideWindow.addEventListener('change', () => window.location.reload());
startHost();
