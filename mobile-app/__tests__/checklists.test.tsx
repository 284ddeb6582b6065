import { act, fireEvent, screen } from "@testing-library/react-native";
import { addChecklist, completeChecklist } from "../../dev/testing/checklist-records";
import {
  advanceTimers,
  navigate,
  openTab,
  press,
  renderGuestApp,
  restartApp,
  typeText,
} from "../../dev/testing/render-app";
import { launchPhone } from "../../dev/testing/test-phone";

const FIRST_ITEM = "Forecast checked for the whole trip";

jest.useFakeTimers();
// Local time, shortly after midnight: east of Greenwich the UTC date is still the day before.
beforeEach(() => jest.setSystemTime(new Date(2026, 5, 12, 0, 30)));

async function renderChecklist(routeName: string) {
  const phone = await launchPhone();
  const template = addChecklist(phone);
  await renderGuestApp(phone);
  await openTab("Checklists");
  await navigate(routeName, { templateId: template.id });
  return { phone, template };
}

async function renderHistory() {
  const phone = await launchPhone();
  const template = addChecklist(phone);
  completeChecklist(phone, template);
  await renderGuestApp(phone);
  await navigate("ChecklistHistory");
  return { phone, template };
}

async function performAction(label: string, actionName: string) {
  fireEvent(screen.getByLabelText(label), "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTimers(1);
}

function listItemTexts() {
  return screen.getAllByText(/^(Rope|Fenders|Hat)$/).map(({ props }) => props.children);
}

it("acceptance check 1: a fresh install shows the 2 built-in templates to a guest", async () => {
  await renderGuestApp(await launchPhone({ isOnline: false }));

  await openTab("Checklists");

  expect(screen.getByText("Pre-departure")).toBeOnTheScreen();
  expect(screen.getByText("Invasive species prevention")).toBeOnTheScreen();
});

it("acceptance check 11: a reordered and ticked custom list saves a run with today's date", async () => {
  await renderGuestApp();
  await openTab("Checklists");
  await press("New checklist");
  await typeText("Name", "Day trip");
  await press("Create");
  for (const text of ["Rope", "Fenders", "Hat"]) {
    await typeText("New item", text);
    await press("Add item");
  }

  await performAction("Hat", "moveUp");
  await press("Start checklist");
  for (const text of ["Rope", "Hat", "Fenders"]) await press(text);
  await press("Done");
  await press("Today, 00:30");

  expect(screen.getByText("12 Jun 2026 at 00:30")).toBeOnTheScreen();
  expect(listItemTexts()).toEqual(["Rope", "Hat", "Fenders"]);
});

describe("a run", () => {
  it("resumes from the Dashboard after a restart", async () => {
    const phone = await renderGuestApp();
    await press("Pre-departure checklist");
    await press(FIRST_ITEM);

    await restartApp(phone);
    await press("1 of 12 checked");

    expect(screen.getByRole("checkbox", { name: FIRST_ITEM })).toBeChecked();
  });

  it("starts over after a confirmation", async () => {
    await renderChecklist("ChecklistRun");
    await press("Rope");

    await press("Start over");
    await press("Start over");

    expect(screen.getByLabelText("CHECKED, 0 of 3")).toBeOnTheScreen();
  });

  it("warns about ticks from an earlier day", async () => {
    await renderChecklist("ChecklistRun");
    await press("Rope");

    jest.setSystemTime(new Date(2026, 5, 13, 9));
    await advanceTimers(60_000);

    expect(screen.getByText("Ticks from an earlier day")).toBeOnTheScreen();
  });

  it("can be saved after its last unchecked item is deleted", async () => {
    const { phone, template } = await renderChecklist("ChecklistRun");
    await press("Rope");
    await press("Fenders");

    act(() => phone.stores.checklists.removeItem(template.id, template.items[2].id));
    await press("Save to history");

    expect(screen.getByText("All checked")).toBeOnTheScreen();
  });

  it("says so when its checklist is deleted", async () => {
    const { phone, template } = await renderChecklist("ChecklistRun");

    act(() => phone.stores.checklists.remove(template.id));

    expect(screen.getByText("No longer here")).toBeOnTheScreen();
  });
});

describe("the editor", () => {
  it("opens with a copy of a built-in checklist", async () => {
    await renderGuestApp();
    await press("Pre-departure checklist");

    await press("Copy and edit");
    await press("Create copy");

    expect(screen.getByText("Pre-departure (copy)")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: FIRST_ITEM })).toBeOnTheScreen();
  });

  it("renames the checklist", async () => {
    await renderChecklist("ChecklistEditor");

    await press("Rename");
    await typeText("Name", "Fishing");
    await press("Save");
    await press("Back");

    expect(screen.getByText("Fishing")).toBeOnTheScreen();
  });

  it("deletes the checklist, also with text in the new item field", async () => {
    await renderChecklist("ChecklistEditor");
    await typeText("New item", "Bailer");

    await press("Delete checklist");
    await press("Delete");

    expect(screen.getByText("Your lists")).toBeOnTheScreen();
    expect(screen.queryByText("Day trip")).toBeNull();
  });

  it("edits an item", async () => {
    await renderChecklist("ChecklistEditor");

    await press("Hat");
    await typeText("Item", "Sun hat");
    await press("Save");

    expect(screen.getByRole("button", { name: "Sun hat" })).toBeOnTheScreen();
  });

  it("deletes an item", async () => {
    await renderChecklist("ChecklistEditor");

    await press("Fenders");
    await press("Delete item");

    expect(listItemTexts()).toEqual(["Rope", "Hat"]);
  });

  it("moves an item with the buttons of its sheet", async () => {
    await renderChecklist("ChecklistEditor");

    await press("Rope");
    await press("Move down");
    await press("Move down");
    await press("Close");

    expect(listItemTexts()).toEqual(["Fenders", "Hat", "Rope"]);
  });

  it("offers no accessibility action that moves the first item up", async () => {
    await renderChecklist("ChecklistEditor");

    expect(screen.getByLabelText("Rope")).toHaveProp("accessibilityActions", [
      { name: "moveDown", label: "Move down" },
    ]);
  });

  it("refuses a blank item", async () => {
    await renderChecklist("ChecklistEditor");

    await typeText("New item", "  ");
    await press("Add item");

    expect(screen.getByText("Enter the item.")).toBeOnTheScreen();
  });

  it("asks before leaving with an item that is typed but not added", async () => {
    await renderChecklist("ChecklistEditor");
    await typeText("New item", "Bailer");

    await press("Back");
    await press("Keep editing");

    expect(screen.getByLabelText("New item")).toHaveDisplayValue("Bailer");
  });

  it("leaves once the typed item is discarded", async () => {
    await renderChecklist("ChecklistEditor");
    await typeText("New item", "Bailer");

    await press("Back");
    await press("Discard");

    expect(screen.queryByLabelText("New item")).toBeNull();
  });

  it("asks before closing an item with unsaved text", async () => {
    await renderChecklist("ChecklistEditor");
    await press("Hat");
    await typeText("Item", "Sun hat");

    await press("Close");
    await press("Keep editing");

    expect(screen.getByLabelText("Item")).toHaveDisplayValue("Sun hat");
  });
});

describe("the history", () => {
  it("shows a run as it was after its checklist is edited and deleted", async () => {
    const { phone, template } = await renderHistory();

    act(() => {
      phone.stores.checklists.editItem(template.id, template.items[0].id, "Chain");
      phone.stores.checklists.remove(template.id);
    });
    await press("Day trip");

    expect(listItemTexts()).toEqual(["Rope", "Fenders", "Hat"]);
  });

  it("returns to its empty state when the only run is deleted", async () => {
    await renderHistory();

    await press("Day trip");
    await press("Delete run");
    await press("Delete");

    expect(screen.getByText("No runs yet")).toBeOnTheScreen();
  });
});
