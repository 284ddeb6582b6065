import { expect, it } from "vitest";
import { DEVELOPMENT_ENVIRONMENT } from "../../dev/development-environment";
import { readConfig } from "../config";

const readOverriddenConfig = (overrides) => readConfig({ ...DEVELOPMENT_ENVIRONMENT, ...overrides });

it("names every missing variable at once", () => {
  expect(() => readConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*SUPPORT_EMAIL.*PUBLIC_URL/s);
});

it.each([
  ["DATABASE_URL", "mysql://localhost/leeway"],
  ["SMTP_URL", "localhost:25"],
  ["MAIL_FROM", "Leeway"],
  ["SUPPORT_EMAIL", "support"],
  ["PUBLIC_URL", "api.leeway.example"],
  ["PORT", "70000"],
  ["LOG_LEVEL", "verbose"],
  ["TRUSTED_PROXY_COUNT", "-1"],
  ["WEB_ORIGINS", "leeway.example"],
  ["ANDROID_CERTIFICATE_FINGERPRINTS", "AB:CD"],
])("refuses %s=%s", (name, value) => {
  expect(() => readOverriddenConfig({ [name]: value })).toThrow(`${name}: `);
});

it("keeps the password of an invalid URL out of the error", () => {
  expect(() => readOverriddenConfig({ DATABASE_URL: "mysql://leeway:secret@localhost" })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining("secret") }),
  );
});

it("treats an empty variable as unset", () => {
  expect(readOverriddenConfig({ PORT: "" }).PORT).toBe(3000);
});

it("reduces WEB_ORIGINS to origins", () => {
  const config = readOverriddenConfig({ WEB_ORIGINS: "https://a.example/, http://localhost:8081" });

  expect(config.WEB_ORIGINS).toEqual(["https://a.example", "http://localhost:8081"]);
});
