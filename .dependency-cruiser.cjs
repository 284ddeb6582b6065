const TESTS = "(^|/)__tests__/";

/** Forbids imports from the `from` directories of mobile-app/ to its `to` directories. */
function forbidLayers(name, comment, from, to) {
  return {
    name,
    comment,
    severity: "error",
    from: { path: `^mobile-app/(${from})/`, pathNot: TESTS },
    to: { path: `^mobile-app/(${to})/` },
  };
}

module.exports = {
  forbidden: [
    {
      name: "no-circular",
      comment: "Modules in a cycle cannot be read or tested apart.",
      severity: "error",
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
    },
    {
      name: "no-unresolved",
      comment: "An unresolved import would escape every other rule.",
      severity: "error",
      from: {},
      to: { couldNotResolve: true },
    },
    {
      name: "dev-never-ships",
      comment: "The release must work with dev/ and the tests deleted.",
      severity: "error",
      from: { path: "^(contract|server|mobile-app)/", pathNot: TESTS },
      to: { path: ["^dev/", TESTS] },
    },
    {
      name: "workspaces-share-only-the-contract",
      comment: "The app and the server are deployed separately.",
      severity: "error",
      from: { path: "^(contract|server|mobile-app)/", pathNot: TESTS },
      to: { path: "^(server|mobile-app)/", pathNot: "^$1/" },
    },
    {
      name: "domain-is-pure",
      comment: "Domain logic runs unchanged in the app, in Node scripts and in tests.",
      severity: "error",
      from: { path: "^mobile-app/domain/", pathNot: TESTS },
      to: { path: ["^mobile-app/(?!domain/)", "node_modules/(@types/)?(react|@react|expo|@expo|zustand)"] },
    },
    {
      name: "native-services-stay-in-infrastructure",
      comment: "A device service is reached through its port, so that an entry can hand in a stand-in.",
      severity: "error",
      from: { path: "^mobile-app/(?!infrastructure/)", pathNot: TESTS },
      to: {
        path: "node_modules/(react-native-(ble-plx|maps|passkeys)|@react-native-(async-storage|community)|expo-(battery|crypto|document-picker|file-system|keep-awake|location|notifications|secure-store|sensors|sharing|task-manager))/",
      },
    },
    forbidLayers(
      "design-system-is-generic",
      "The design system takes text and values as props and knows nothing about boats.",
      "design-system",
      "domain|i18n|infrastructure|stores|composition|components|screens|navigation",
    ),
    forbidLayers(
      "adapters-only-implement-ports",
      "An adapter holds no application state and no user interface.",
      "infrastructure",
      "stores|composition|design-system|components|screens|navigation",
    ),
    forbidLayers(
      "stores-call-ports",
      "A store also runs in a background task, with no view mounted.",
      "stores",
      "infrastructure|composition|design-system|components|screens|navigation",
    ),
    forbidLayers(
      "components-render-props",
      "A component receives its data from a screen.",
      "components",
      "stores|composition|infrastructure|screens|navigation",
    ),
    forbidLayers(
      "only-entries-construct-adapters",
      "The entry point decides between real adapters and stand-ins.",
      "composition|screens|navigation",
      "infrastructure",
    ),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^(mobile-app|dev)/(dist|\\.expo)/" },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "node", "default", "types"],
      mainFields: ["module", "main", "types"],
    },
  },
};
