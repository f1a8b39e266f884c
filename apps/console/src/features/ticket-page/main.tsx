/** @jsxImportSource preact */
import './ticket-page.css';
import { render } from 'preact';
import { applyPalette } from '../../ui/apply-palette.ts';
import { ignoreDoubleTaps } from '../../ui/double-taps.ts';
import { TicketPage } from './TicketPage.tsx';

// Every walk-in opens this once, on mobile data. React alone would be twice its size.
applyPalette(undefined);
ignoreDoubleTaps();
render(<TicketPage />, document.getElementById('root') as HTMLElement);
