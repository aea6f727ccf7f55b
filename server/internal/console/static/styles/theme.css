/* The fonts are Latin subsets of those in assets/fonts. Other scripts use the system font. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/Inter-Regular.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/Inter-SemiBold.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/Inter-Bold.woff2');
}

@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/Fraunces-SemiBold.woff2');
}

/* The colours are those of components/ui/palette.json. Printing uses the light ones. */
:root {
  --background: #fffbf9;
  --surface: #ffffff;
  --surface-variant: #f5f0ed;
  --outline: #e6dfdb;
  --text: #221a1b;
  --text-muted: #6a5f60;
  --primary: #a31d37;
  --on-primary: #ffffff;
  --primary-container: #fbe7ea;
  --hero: #5c0f22;
  --on-hero: #ffffff;
  --hero-accent: #ebc987;
  --success: #1b6b44;
  --success-container: #e0f3e8;
  --warning: #85500a;
  --warning-container: #fdf0d9;
  --error: #b3261e;
  --error-container: #fce8e6;
  --display-font: Fraunces, Georgia, serif;
  --control-height: 3rem;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #111214;
    --surface: #1b1d21;
    --surface-variant: #24262b;
    --outline: #2f3238;
    --text: #eeeae8;
    --text-muted: #a5a7ae;
    --primary: #7db4ff;
    --on-primary: #06203f;
    --primary-container: #172b45;
    --hero: #12294d;
    --on-hero: #ffffff;
    --hero-accent: #ebc987;
    --success: #7ad6a3;
    --success-container: #15301f;
    --warning: #f2c170;
    --warning-container: #372a12;
    --error: #ffa79f;
    --error-container: #3d1a17;
  }
}

.success {
  --tone: var(--success);
  --tone-container: var(--success-container);
}

.warning {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}

.error {
  --tone: var(--error);
  --tone-container: var(--error-container);
}

.neutral {
  --tone: var(--text-muted);
  --tone-container: var(--surface-variant);
}
