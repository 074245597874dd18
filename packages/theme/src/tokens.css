/* Tailwind theme variables for the website and the app. LOOK.md describes their use. */
@theme static {
  --color-background: oklch(0.15 0.008 260);
  --color-card: oklch(0.2 0.01 260);
  --color-raised: oklch(0.25 0.012 260);
  --color-foreground: oklch(0.95 0.01 90);
  --color-muted: oklch(0.72 0.015 260);
  --color-line: oklch(1 0 0 / 9%);
  --color-input: oklch(0.52 0.012 260);

  --color-primary: oklch(0.87 0.16 92);
  --color-primary-tint: oklch(0.25 0.03 92);
  --color-free: oklch(0.8 0.13 160);
  --color-free-tint: oklch(0.26 0.022 175);
  --color-booked: oklch(0.76 0.12 250);
  --color-booked-tint: oklch(0.26 0.035 250);
  --color-danger: oklch(0.75 0.15 25);
  --color-danger-tint: oklch(0.25 0.04 25);

  --color-avatar-0: oklch(0.33 0.06 30);
  --color-avatar-1: oklch(0.33 0.06 80);
  --color-avatar-2: oklch(0.33 0.06 140);
  --color-avatar-3: oklch(0.33 0.055 185);
  --color-avatar-4: oklch(0.33 0.06 230);
  --color-avatar-5: oklch(0.33 0.06 300);

  --radius-control: 10px;
  --radius-card: 14px;
}
