import { createRoot } from 'react-dom/client';
import { Panel } from './Panel';
import './theme/fonts.css';

createRoot(document.getElementById('root')!).render(<Panel />);
