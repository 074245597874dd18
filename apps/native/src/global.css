@import "tailwindcss";
@import "uniwind";
@import "@dailies/theme/tokens.css";

@source "../../../packages/theme/src";

@theme static {
  /* expo-font registers each weight as its own family, so weight utilities are disabled. */
  --font-weight-*: initial;
  --font-sans: "DMSans_400Regular";
  --font-strong: "DMSans_600SemiBold";
  --font-display: "DMSerifDisplay_400Regular";
  --font-mono: "GeistMono_400Regular";

  /* On a tablet or an unfolded phone, the app is one centred column of this width. */
  --container-column: 600px;
}
