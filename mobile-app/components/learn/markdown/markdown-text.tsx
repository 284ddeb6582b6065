import { Fragment, type ReactElement, type ReactNode } from "react";
import Markdown, {
  type ASTNode,
  hasParents,
  MarkdownIt,
  type RenderRules,
} from "react-native-markdown-display";
import { BlockStack, Divider, Figure, ListItem } from "@/components/learn/markdown/block-elements";
import { StrongText, TextLink, type TextRole, TextRun } from "@/components/learn/markdown/inline-elements";
import { SafetyNotice, separateSignalWords } from "@/components/learn/markdown/safety-notice";
import { measureColumn, type TableColumn } from "@/components/learn/markdown/table-columns";
import { Table, TableCell, TableRow } from "@/components/learn/markdown/table-elements";

const PARSER = MarkdownIt({ typographer: true });

/** Becomes a no-break space, so that a figure and its unit stay on one line. */
const SPACE_BEFORE_UNIT = /(\d) (?=(?:[cmk]m|kg|kWh?|Nm|mph)\b)/g;

function getNodeText(node: ASTNode | undefined): string {
  if (!node) return "";
  return node.type === "text" ? node.content : node.children.map(getNodeText).join("");
}

function getTextRole(parents: ASTNode[]): TextRole {
  if (hasParents(parents, "th")) return "columnHeader";
  if (hasParents(parents, "td")) return "cell";
  return hasParents(parents, "blockquote") ? "notice" : "paragraph";
}

function renderChildren(node: ASTNode, children: ReactNode[]): ReactElement {
  return <Fragment key={node.key}>{children}</Fragment>;
}

function renderList(node: ASTNode, children: ReactNode[]): ReactElement {
  return (
    <BlockStack key={node.key} isTight>
      {children}
    </BlockStack>
  );
}

function renderCode(node: ASTNode): ReactElement {
  return (
    <TextRun key={node.key} textRole="cell">
      {node.content.trimEnd()}
    </TextRun>
  );
}

function listRows(table: ASTNode | undefined): ASTNode[] {
  return table?.children.flatMap((rowGroup) => rowGroup.children) ?? [];
}

function measureColumnAt(rows: readonly ASTNode[], columnIndex: number): TableColumn {
  return measureColumn(rows.map((row) => getNodeText(row.children[columnIndex])));
}

function renderTable(node: ASTNode, children: ReactNode[]): ReactElement {
  const rows = listRows(node);
  const columns = rows[0]?.children.map(({ index }) => measureColumnAt(rows, index)) ?? [];
  return (
    <Table key={node.key} columns={columns}>
      {children}
    </Table>
  );
}

function renderCell(node: ASTNode, children: ReactNode[], parents: ASTNode[]): ReactElement {
  const rows = listRows(parents.find(({ type }) => type === "table"));
  return (
    <TableCell key={node.key} column={measureColumnAt(rows, node.index)}>
      {children}
    </TableCell>
  );
}

/** Replaces every rule of the library that has colours of its own, loads a URL or opens one unchecked. */
const RULES: RenderRules = {
  body: (node, children) => <BlockStack key={node.key}>{children}</BlockStack>,
  paragraph: renderChildren,
  textgroup: (node, children, parents) => (
    <TextRun key={node.key} textRole={getTextRole(parents)}>
      {children}
    </TextRun>
  ),
  text: (node) => node.content.replace(SPACE_BEFORE_UNIT, "$1\u00A0"),
  softbreak: () => " ",
  hardbreak: () => null,
  strong: (node, children) => <StrongText key={node.key}>{children}</StrongText>,
  code_inline: (node) => <StrongText key={node.key}>{node.content}</StrongText>,
  code_block: renderCode,
  fence: renderCode,
  hr: (node) => <Divider key={node.key} />,
  link: (node, children) => (
    <TextLink key={node.key} url={node.attributes.href}>
      {children}
    </TextLink>
  ),
  blocklink: renderChildren,
  image: (node) => (
    <Figure key={node.key} imageName={node.attributes.src} description={node.attributes.alt} />
  ),
  blockquote: (node, children) => (
    <SafetyNotice key={node.key} firstParagraphText={getNodeText(node.children[0])} blocks={children} />
  ),
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children, [list]) => {
    const number = list?.type === "ordered_list" ? (list.attributes.start ?? 1) + node.index : null;
    return (
      <ListItem key={node.key} number={number}>
        {children}
      </ListItem>
    );
  },
  table: renderTable,
  thead: renderChildren,
  tbody: renderChildren,
  tr: (node, children, parents) => (
    <TableRow key={node.key} isHeader={hasParents(parents, "thead")}>
      {children}
    </TableRow>
  ),
  th: renderCell,
  td: renderCell,
};

/** The text of one section, without headings. Links and images go to the `ReaderContext`. */
export function MarkdownText({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={PARSER} rules={RULES}>
      {separateSignalWords(markdown)}
    </Markdown>
  );
}
