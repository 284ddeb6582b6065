import { readProductionBundles } from "./production-bundles";

const FORBIDDEN_SOURCE = /^\/(dev|server)\/|^\/(mobile-app|contract)\/.*__tests__|\/react-native-web\//;

for (const { platform, sourcePaths } of readProductionBundles()) {
  // Guards against a change of the path format, after which the pattern would match nothing.
  if (!sourcePaths.includes("/mobile-app/index.ts"))
    throw new Error(`the ${platform} source map lacks /mobile-app/index.ts`);
  const forbiddenPaths = sourcePaths.filter((path) => FORBIDDEN_SOURCE.test(path));
  if (forbiddenPaths.length > 0)
    throw new Error(`the ${platform} bundle contains ${forbiddenPaths.join(", ")}`);
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/, server/ or tests`);
}
