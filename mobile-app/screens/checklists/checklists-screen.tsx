import type { ChecklistTemplate } from "@leeway/contract/checklists";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { BuiltInCard } from "@/components/checklists/built-in-card";
import { TabPage } from "@/components/common/page";
import { useStores } from "@/composition/app-context";
import { type GlyphName, ListGroup, ListRow, RoundButton, SectionLabel, type Tone } from "@/design-system";
import { t } from "@/i18n";
import { CreateChecklistSheet } from "@/screens/checklists/create-checklist-sheet";
import { CustomChecklistRow } from "@/screens/checklists/custom-checklist-row";
import { RecentRuns } from "@/screens/checklists/recent-runs";
import { useProgressText } from "@/screens/checklists/use-progress-text";
import { INVASIVE_SPECIES, PRE_DEPARTURE } from "@/stores/checklists/built-in-checklists";
import { listTemplates } from "@/stores/checklists/template-store";

interface BuiltInChecklistProps {
  template: ChecklistTemplate;
  summary: string;
  icon: GlyphName;
  tone: Tone;
}

function BuiltInChecklist({ template, summary, ...appearance }: BuiltInChecklistProps): ReactElement {
  const navigation = useNavigation();
  const progressText = useProgressText(template);
  return (
    <BuiltInCard
      {...appearance}
      title={template.title}
      subtitle={progressText ?? `${t("checklists.itemCount", { count: template.items.length })} · ${summary}`}
      isInProgress={progressText !== null}
      onPress={() => navigation.navigate("ChecklistRun", { templateId: template.id })}
    />
  );
}

export function ChecklistsScreen(): ReactElement {
  const navigation = useNavigation();
  const templates = listTemplates(useStore(useStores().checklists));
  const [isCreating, setIsCreating] = useState(false);

  return (
    <TabPage
      title={t("checklists.title")}
      actions={
        <RoundButton
          icon="history"
          label={t("checklists.history.title")}
          onPress={() => navigation.navigate("ChecklistHistory")}
        />
      }
    >
      <BuiltInChecklist
        template={PRE_DEPARTURE}
        summary={t("checklists.preDeparture.summary")}
        icon="anchor"
        tone="energy"
      />
      <BuiltInChecklist
        template={INVASIVE_SPECIES}
        summary={t("checklists.invasiveSpecies.summary")}
        icon="water-drop"
        tone="water"
      />
      <SectionLabel>{t("checklists.ownLists")}</SectionLabel>
      <ListGroup>
        {templates.map((template) => (
          <CustomChecklistRow key={template.id} template={template} />
        ))}
        <ListRow
          icon="add"
          title={t("checklists.create.title")}
          subtitle={templates.length === 0 ? t("checklists.create.hint") : undefined}
          onPress={() => setIsCreating(true)}
        />
      </ListGroup>
      <RecentRuns />
      {isCreating && (
        <CreateChecklistSheet
          onCreate={(templateId) => navigation.navigate("ChecklistEditor", { templateId })}
          onClose={() => setIsCreating(false)}
        />
      )}
    </TabPage>
  );
}
