import type { Express } from "express";
import { z } from "zod/v3";

import { applyFault } from "../middleware/apply-fault";
import type { ServerState } from "../server-state";

const registrationSchema = z.object({
  token: z.string().min(1),
  platform: z.string().min(1),
});

export function addPushTokenRoutes(app: Express, state: ServerState): void {
  app.use("/push-tokens", applyFault(state.faults, "push-tokens"));

  app.post("/push-tokens", (request, response) => {
    state.push.tokens.add(registrationSchema.parse(request.body).token);
    response.sendStatus(204);
  });
  app.delete("/push-tokens/:token", (request, response) => {
    state.push.tokens.delete(request.params.token);
    response.sendStatus(204);
  });
}
