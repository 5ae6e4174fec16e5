@font-face {
  font-family: FiraSans-Regular;
  font-display: swap;
  src: url('@fontsource/fira-sans/files/fira-sans-latin-400-normal.woff2');
}
@font-face {
  font-family: FiraSans-SemiBold;
  font-display: swap;
  src: url('@fontsource/fira-sans/files/fira-sans-latin-600-normal.woff2');
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  color-scheme: light dark;
}
#root {
  display: flex;
  flex-direction: column;
}
svg {
  flex-shrink: 0;
}
