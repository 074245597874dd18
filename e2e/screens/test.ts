import { test as baseTest } from "@playwright/test";

import { createWebsiteRoutes } from "@dailies/server/http/website";
import { startTestServer, type TestServer } from "@dailies/test/server";

import { createDevice, type Device } from "../support/devices";
import {
  definePhoneSite,
  defineWebsiteSite,
  servePhoneBuild,
  type Site,
  type Surface,
  WEBSITE_BUILD_DIRECTORY,
} from "../support/surfaces";
import { type DatasetName, type Manifest, restoreDataset } from "./datasets/datasets";

/** After every record's creation, and before any pencil's expiry. */
const VIEWING_TIME = new Date("2027-02-15T11:30:00Z");

/** A server that holds one dataset, and a device that opens its screens. */
interface Deployment extends Manifest {
  server: TestServer;
  site: Site;
  device: Device;
}

interface WorkerFixtures {
  surface: Surface;
  /** Returns the worker's deployment of a dataset with its device reset. The first call starts it. */
  getDeployment: (name: DatasetName) => Promise<Deployment>;
}

export const test = baseTest.extend<object, WorkerFixtures>({
  surface: ["website", { option: true, scope: "worker" }],

  getDeployment: [
    async ({ browser, surface }, provide) => {
      const deployments = new Map<DatasetName, Deployment>();
      const phoneListener = await servePhoneBuild();

      async function startDeployment(name: DatasetName): Promise<Deployment> {
        const { manifest, database } = await restoreDataset(name);
        const websiteRoutes = createWebsiteRoutes(WEBSITE_BUILD_DIRECTORY);
        const server = await startTestServer({ database, websiteRoutes });
        server.clock.setTime(VIEWING_TIME);
        // A dump holds no planner statistics.
        await server.query("analyze");
        const site =
          surface === "website"
            ? defineWebsiteSite(server.url)
            : definePhoneSite(server.url, phoneListener.url);
        return { ...manifest, server, site, device: await createDevice(browser, site) };
      }

      await provide(async (name) => {
        const deployment = deployments.get(name) ?? (await startDeployment(name));
        deployments.set(name, deployment);
        await deployment.device.reset();
        return deployment;
      });

      for (const { device, server } of deployments.values()) {
        await device.page.context().close();
        await server.stop();
      }
      await phoneListener.close();
    },
    { scope: "worker" },
  ],
});
