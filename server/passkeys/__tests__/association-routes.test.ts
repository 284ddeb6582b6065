import { expect, it } from "vitest";
import { createMemoryDependencies } from "../../../dev/fake-api/memory-dependencies";
import { createTestApi } from "../../../dev/testing/test-api";

async function fetchAssociationFile(fileName, environment) {
  const api = createTestApi(createMemoryDependencies(environment));
  return (await api.request("GET", `/.well-known/${fileName}`)).body;
}

it("lists the iOS apps", async () => {
  const file = await fetchAssociationFile("apple-app-site-association", {
    IOS_APP_IDS: "ABCDE12345.com.leeway.app",
  });

  expect(file).toEqual({ webcredentials: { apps: ["ABCDE12345.com.leeway.app"] } });
});

it("lists the Android app with upper-case fingerprints", async () => {
  const fingerprint = Array(32).fill("ab").join(":");

  const file = await fetchAssociationFile("assetlinks.json", {
    ANDROID_PACKAGE: "com.leeway.app",
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprint,
  });

  expect(file).toEqual([
    {
      relation: ["delegate_permission/common.get_login_creds", "delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "com.leeway.app",
        sha256_cert_fingerprints: [fingerprint.toUpperCase()],
      },
    },
  ]);
});

it("lists no Android app without ANDROID_PACKAGE", async () => {
  expect(await fetchAssociationFile("assetlinks.json", {})).toEqual([]);
});
