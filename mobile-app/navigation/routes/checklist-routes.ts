import { ChecklistEditorScreen } from "@/screens/checklists/checklist-editor-screen";
import { ChecklistHistoryScreen } from "@/screens/checklists/checklist-history-screen";
import { ChecklistRecordScreen } from "@/screens/checklists/checklist-record-screen";
import { ChecklistRunScreen } from "@/screens/checklists/checklist-run-screen";

export const CHECKLIST_ROUTES = {
  ChecklistRun: ChecklistRunScreen,
  ChecklistEditor: ChecklistEditorScreen,
  ChecklistHistory: ChecklistHistoryScreen,
  ChecklistRecord: ChecklistRecordScreen,
};
