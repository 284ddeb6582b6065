import type { ApiDependencies } from "../dependencies";
import { createRouter, type Router } from "../http/router";

const ANDROID_RELATIONS = [
  "delegate_permission/common.get_login_creds",
  "delegate_permission/common.handle_all_urls",
];

/** The files through which iOS and Android check that the app may use this domain's passkeys. */
export function createAssociationRoutes({ config }: ApiDependencies): Router {
  const router = createRouter();
  const androidTarget = {
    namespace: "android_app",
    package_name: config.ANDROID_PACKAGE,
    sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS.map((fingerprint) =>
      fingerprint.toUpperCase(),
    ),
  };

  router.openapi(
    {
      method: "get",
      path: "/.well-known/apple-app-site-association",
      summary: "Associate the iOS app with this domain",
      responses: { 200: { description: "Apple's association file" } },
    },
    (context) => context.json({ webcredentials: { apps: config.IOS_APP_IDS } }),
  );

  router.openapi(
    {
      method: "get",
      path: "/.well-known/assetlinks.json",
      summary: "Associate the Android app with this domain",
      responses: { 200: { description: "Digital Asset Links statements" } },
    },
    (context) =>
      context.json(config.ANDROID_PACKAGE ? [{ relation: ANDROID_RELATIONS, target: androidTarget }] : []),
  );

  return router;
}
