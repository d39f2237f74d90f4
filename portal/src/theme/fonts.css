@import '@fontsource/noto-sans/latin-400.css';
@import '@fontsource/noto-sans/latin-600.css';
@import '@fontsource/noto-sans/latin-700.css';
