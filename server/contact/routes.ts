import { contactMessageSchema } from "@leeway/contract/contact";
import { describeOwnerAccess } from "../auth/owner-access";
import type { ApiDependencies } from "../dependencies";
import { createRouter, describeJsonBody, ERROR_RESPONSES, type Router } from "../http/router";
import { sendContactMessage } from "./send-contact-message";

export function createContactRoutes(dependencies: ApiDependencies): Router {
  const router = createRouter();
  router.openapi(
    {
      ...describeOwnerAccess(dependencies.repositories.sessions),
      method: "post",
      path: "/contact",
      summary: "Send a message to the manufacturer",
      request: { body: describeJsonBody(contactMessageSchema) },
      responses: { 204: { description: "The mail server has accepted the message" }, ...ERROR_RESPONSES },
    },
    async (context) => {
      await sendContactMessage(dependencies, context.get("userId"), context.req.valid("json"));
      return context.body(null, 204);
    },
  );
  return router;
}
