import {createRoot} from 'react-dom/client';
import {loadFonts} from './fonts';

const wideWindowQuery = window.matchMedia('(min-width: 700px)');
wideWindowQuery.addEventListener('change', () => window.location.reload());

// The frame loads this same page in a phone-sized iframe, where it renders the app.
const pageModule = wideWindowQuery.matches ? import('./frame/framePage') : import('./appPage');

Promise.all([pageModule, loadFonts()]).then(([{renderPage}]) =>
  renderPage(createRoot(document.getElementById('root'))),
);
