import type { Fault, FaultContext } from "./fault";
import { interceptProviderCall, PROVIDER_CALLS } from "./provider-calls";

function defineCrash(name: string, killServers: (context: FaultContext) => Promise<void>): Fault {
  return {
    name,
    inject: (context) =>
      context.monitor.allowFailures("connection_error", async () => {
        await killServers(context);
        await context.cluster.startMissingServers();
      }),
  };
}

export const crashFaults: Fault[] = [
  defineCrash("Kill a server", ({ cluster, random }) =>
    random.pickItem(cluster.servers.listRunning()).stop("SIGKILL"),
  ),
  defineCrash("Kill both servers", ({ cluster }) => cluster.stopServers("SIGKILL")),
  ...Object.entries(PROVIDER_CALLS).flatMap(([callName, pathPattern]) => [
    defineCrash(`Kill the caller before the provider ${callName}`, (context) =>
      interceptProviderCall(context, pathPattern, ({ caller }) => caller.stop("SIGKILL")),
    ),
    defineCrash(`Kill the caller after the provider ${callName}`, (context) =>
      interceptProviderCall(context, pathPattern, async ({ caller, applyCall }) => {
        await applyCall();
        await caller.stop("SIGKILL");
      }),
    ),
  ]),
];
