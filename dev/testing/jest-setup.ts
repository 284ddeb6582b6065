import { format } from "node:util";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));

const loggedMessages: string[] = [];

beforeEach(() => {
  for (const level of ["warn", "error"] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => void loggedMessages.push(format(...parts)));
  }
});

afterEach(() => {
  const messages = loggedMessages.splice(0);
  if (messages.length > 0) throw new Error(`The test logged a warning or an error:\n${messages.join("\n")}`);
});
