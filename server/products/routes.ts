import { idParamsSchema } from "@leeway/contract/fields";
import { newProductSchema, type Product, productPatchSchema, productSchema } from "@leeway/contract/products";
import { describeOwnerAccess } from "../auth/owner-access";
import type { ApiDependencies } from "../dependencies";
import { applyFieldPatch } from "../field-patch";
import { createNotFoundError } from "../http/api-error";
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  ERROR_RESPONSES,
  type Router,
} from "../http/router";
import { addProduct } from "./add-product";
import type { StoredProduct } from "./repository";

function serializeProduct({ fieldUpdatedAt: _, isDeleted: __, ...product }: StoredProduct): Product {
  return product;
}

export function createProductRoutes({ repositories: { products, sessions } }: ApiDependencies): Router {
  const router = createRouter();
  const ownerAccess = describeOwnerAccess(sessions);

  router.openapi(
    {
      ...ownerAccess,
      method: "get",
      path: "/products",
      summary: "List the products",
      responses: { 200: describeJsonResponse(productSchema.array(), "Oldest first"), ...ERROR_RESPONSES },
    },
    async (context) => context.json((await products.list(context.get("userId"))).map(serializeProduct), 200),
  );

  router.openapi(
    {
      ...ownerAccess,
      method: "post",
      path: "/products",
      summary: "Add a product; a duplicate serial is 409",
      request: { body: describeJsonBody(newProductSchema) },
      responses: { 201: describeJsonResponse(productSchema, "The product"), ...ERROR_RESPONSES },
    },
    async (context) => {
      const product = await addProduct(products, context.get("userId"), context.req.valid("json"));
      return context.json(serializeProduct(product), 201);
    },
  );

  router.openapi(
    {
      ...ownerAccess,
      method: "patch",
      path: "/products/{id}",
      summary: "Change a product; for each field the later updatedAt wins",
      request: { params: idParamsSchema, body: describeJsonBody(productPatchSchema) },
      responses: { 200: describeJsonResponse(productSchema, "The product"), ...ERROR_RESPONSES },
    },
    async (context) => {
      const product = await products.update(context.get("userId"), context.req.valid("param").id, (stored) =>
        applyFieldPatch(stored, context.req.valid("json")),
      );
      if (!product) throw createNotFoundError();
      return context.json(serializeProduct(product), 200);
    },
  );

  router.openapi(
    {
      ...ownerAccess,
      method: "delete",
      path: "/products/{id}",
      summary: "Delete a product and unpair its module",
      request: { params: idParamsSchema },
      responses: { 204: { description: "Deleted" }, ...ERROR_RESPONSES },
    },
    async (context) => {
      const product = await products.update(
        context.get("userId"),
        context.req.valid("param").id,
        (stored) => ({
          ...stored,
          moduleId: null,
          isDeleted: true,
        }),
      );
      if (!product) throw createNotFoundError();
      return context.body(null, 204);
    },
  );

  return router;
}
