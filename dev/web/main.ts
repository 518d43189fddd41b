/// <reference types="vite/client" />
import './wideLayout.css';
import './host.css';

const wideWindow = window.matchMedia('(min-width: 820px)');
const root = document.querySelector('#root');
const wideLayoutTemplate = document.querySelector('template');

async function startHost(): Promise<void> {
  if (!root || !wideLayoutTemplate) {
    throw new Error('index.html lacks #root or a template element');
  }
  // The wide layout's iframe loads this page again at a phone's width.
  if (wideWindow.matches) {
    root.append(wideLayoutTemplate.content);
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
