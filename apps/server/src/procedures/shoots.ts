import { openShootBookings } from "@dailies/core/shoots/bookings";
import { moveShoot } from "@dailies/core/shoots/move";
import { previewShootMove } from "@dailies/core/shoots/move-preview";
import { offerShootPencils, releaseShootPencils } from "@dailies/core/shoots/pencils";
import { getShoot, listShoots } from "@dailies/core/shoots/read";
import { addShootRole, createShoot, updateShoot } from "@dailies/core/shoots/save";

import { RATE_LIMITS } from "../guards/rate-limits";
import { signedIn } from "../orpc/context";

const { shoots } = signedIn;

// A bulk procedure counts each job or pencil against the limit of the single route.
export const shootsProcedures = {
  create: shoots.create.handler(async ({ context, input }) => {
    await context.rateLimiter.consume(RATE_LIMITS.jobs, context.actor.userId, input.roles.length);
    return createShoot(context, input);
  }),
  list: shoots.list.handler(({ context, input }) => listShoots(context, input)),
  get: shoots.get.handler(({ context, input }) => getShoot(context, input.id)),
  update: shoots.update.handler(({ context, input }) => updateShoot(context, input)),
  addRole: shoots.addRole.handler(({ context, input }) => addShootRole(context, input)),
  offerPencils: shoots.offerPencils.handler(async ({ context, input }) => {
    const { rateLimiter, actor } = context;
    await rateLimiter.consume(RATE_LIMITS.pencils, actor.userId, input.offers.length);
    return offerShootPencils(context, input);
  }),
  releasePencils: shoots.releasePencils.handler(({ context, input }) =>
    releaseShootPencils(context, input),
  ),
  openBookings: shoots.openBookings.handler(({ context, input }) =>
    openShootBookings(context, input.id),
  ),
  previewMove: shoots.previewMove.handler(({ context, input }) => previewShootMove(context, input)),
  move: shoots.move.handler(async ({ context, input }) => {
    const { pencils } = await previewShootMove(context, input);
    await context.rateLimiter.consume(RATE_LIMITS.pencils, context.actor.userId, pencils.length);
    return moveShoot(context, input);
  }),
};
