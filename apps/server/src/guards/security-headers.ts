import { secureHeaders } from "hono/secure-headers";

/** Sets each header that the route has not set, so that a route can have its own policy. */
export const setSecurityHeaders = secureHeaders({
  overwrite: false,
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'"],
    // sonner and Base UI insert style elements at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    // Vite inlines small assets as data: URLs, and a chosen file is previewed from a blob: URL.
    imgSrc: ["'self'", "data:", "blob:"],
    fontSrc: ["'self'", "data:"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'self'"],
  },
  crossOriginResourcePolicy: "same-site",
  // Under no-referrer, a form posts `Origin: null`, which the CSRF check refuses.
  referrerPolicy: "same-origin",
  strictTransportSecurity: "max-age=31536000",
  permissionsPolicy: { camera: [], geolocation: [], microphone: [] },
  // Only Internet Explorer and Flash read these three.
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});
