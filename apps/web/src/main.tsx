import { RouterProvider } from "@tanstack/react-router";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";

import { clearSessionHint, subscribeToUserChange } from "@/lib/session-hint";
import { createClient } from "@dailies/client/client";
import { ClientProvider } from "@dailies/client/context";
import { hasStatus } from "@dailies/client/http/api-error";

import { createAppRouter } from "./router";

import "./styles/app.css";

// The dynamic imports keep the socket and the toasts out of the first screen's JavaScript.
const client = createClient({
  baseUrl: window.location.origin,
  onUnauthorized: redirectToSignIn,
  async onMutationError(message) {
    const { toast } = await import("sonner");
    toast.error(message);
  },
  async openLiveTransport(options) {
    const { openSocketTransport } = await import("@dailies/client/live/socket-transport");
    return openSocketTransport(options);
  },
});
const router = createAppRouter(client);

async function redirectToSignIn(): Promise<void> {
  const { pathname, href } = router.latestLocation;
  clearSessionHint();
  if (pathname === "/sign-in") return;
  await router.navigate({
    to: "/sign-in",
    search: { returnTo: href },
    replace: true,
    ignoreBlocker: true,
  });
  client.queryClient.clear();
}

window.addEventListener("online", () => client.connection.setNetworkAvailable(true));
window.addEventListener("offline", () => client.connection.setNetworkAvailable(false));
// The router recognises a failed import by its message and reloads the page. Offline, that would
// replace the website with the browser's error page.
window.addEventListener("vite:preloadError", ({ payload: error }) => {
  if (!client.connection.isOnline()) error.message = `Offline: ${error.message}`;
});
subscribeToUserChange(() => window.location.reload());

const rootElement = document.getElementById("root");
if (rootElement === null) throw new Error('index.html has no element with id "root".');

createRoot(rootElement, {
  onCaughtError(error) {
    // `redirectToSignIn` handles a 401, which can reach an error boundary before the redirect ends.
    if (!hasStatus(error, 401)) console.error(error);
  },
}).render(
  <StrictMode>
    <ClientProvider client={client}>
      <RouterProvider router={router} />
    </ClientProvider>
  </StrictMode>,
);
