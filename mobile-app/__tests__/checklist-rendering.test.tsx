import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { addChecklist, createHistoryEntries, createItemTexts } from "../../dev/testing/checklist-records";
import { advanceTimers, navigate, press, renderGuestApp } from "../../dev/testing/render-app";
import { launchPhone } from "../../dev/testing/test-phone";

// The layout half of FlashList's published jestSetup, whose other half refers to an export that 2.0 lacks.
// Without sizes, FlashList mounts every row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const ITEM_TEXT = /^Item \d+$/;
const RUN_TITLE = /^Run \d+$/;

jest.useFakeTimers();

async function renderWithLargeData() {
  const phone = await launchPhone({ storedEntries: createHistoryEntries(1_000) });
  const template = addChecklist(phone, createItemTexts(200));
  await renderGuestApp(phone);
  return { phone, template };
}

/** The props object of each mounted row's pressable view, by text. React replaces it when the row renders. */
function captureRows(text: RegExp, role: string) {
  const rows = screen.getAllByRole(role, { name: text });
  return new Map(rows.map((row) => [within(row).getByText(text).props.children, row.props]));
}

function listRerenderedRows(before: Map<string, object>, after: Map<string, object>) {
  return [...after.keys()].filter((name) => before.has(name) && before.get(name) !== after.get(name));
}

async function scrollTo(y: number) {
  const scrollView = screen.UNSAFE_getAllByType(FlashList).at(-1).findByType(ScrollView);
  fireEvent.scroll(scrollView, {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: 100_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTimers(500);
}

it("renders only the ticked row of a 200-item run", async () => {
  const { template } = await renderWithLargeData();
  await navigate("ChecklistRun", { templateId: template.id });
  await advanceTimers(500);
  const before = captureRows(ITEM_TEXT, "checkbox");

  await press("Item 2");

  expect(listRerenderedRows(before, captureRows(ITEM_TEXT, "checkbox"))).toEqual(["Item 2"]);
});

it("renders only the two swapped rows of a 200-item checklist", async () => {
  const { phone, template } = await renderWithLargeData();
  await navigate("ChecklistEditor", { templateId: template.id });
  await advanceTimers(500);
  const before = captureRows(ITEM_TEXT, "button");

  act(() => phone.stores.checklists.moveItem(template.id, template.items[1].id, 2));

  expect(listRerenderedRows(before, captureRows(ITEM_TEXT, "button"))).toEqual(["Item 3", "Item 2"]);
});

it.each([
  { list: "a 200-item run", routeName: "ChecklistRun", text: ITEM_TEXT, role: "checkbox" },
  { list: "1,000 runs", routeName: "ChecklistHistory", text: RUN_TITLE, role: "button" },
])("scrolls $list without rendering the rows that stay mounted", async ({ routeName, text, role }) => {
  const { template } = await renderWithLargeData();
  await navigate(routeName, { templateId: template.id });
  await scrollTo(5_000);
  const before = captureRows(text, role);

  await scrollTo(5_400);

  const after = captureRows(text, role);
  const retainedRows = [...after.keys()].filter((name) => before.has(name));
  expect(after.size).toBeLessThan(40);
  expect(retainedRows.length).toBeGreaterThan(0);
  expect(retainedRows.length).toBeLessThan(after.size);
  expect(listRerenderedRows(before, after)).toEqual([]);
});
