import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { completeKeyboard } from './keyboard';
import './page.css';
import { dropStrayClicks } from './strayClicks';

// The fonts load while the databases open, so that text is laid out once.
for (const weight of [400, 700]) void document.fonts.load(`${weight} 1em "Noto Sans KR"`);

completeKeyboard();
dropStrayClicks();
const root = document.getElementById('root');
if (root) createRoot(root).render(<App />);

if (import.meta.env.PROD) void navigator.serviceWorker.register('./serviceWorker.js');
