import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import '../theme/fonts.css';
import {
  darkColors,
  lightColors,
  type ThemeColors,
} from '../../../src/themes/colors';
import './public-page.css';

/** Declares each token as a CSS variable: `textMuted` is `var(--textMuted)`. */
function declareVariables(colors: ThemeColors): string {
  const declarations = Object.entries(colors).map(
    ([name, value]) => `--${name}: ${value};`,
  );
  return `:root { ${declarations.join(' ')} }`;
}

export function mountPublicPage(page: ReactElement): void {
  createRoot(document.getElementById('root')!).render(
    <>
      <style>{declareVariables(lightColors)}</style>
      <style media="(prefers-color-scheme: dark)">
        {declareVariables(darkColors)}
      </style>
      {page}
    </>,
  );
}
