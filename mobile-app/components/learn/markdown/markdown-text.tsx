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
import { getColumnWeight, Table, TableCell, TableRow } from "@/components/learn/markdown/table-elements";

const PARSER = MarkdownIt({ typographer: true });

function getNodeText(node: ASTNode | undefined): string {
  return node ? node.content + node.children.map(getNodeText).join("") : "";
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

function renderCell(node: ASTNode, children: ReactNode[], parents: ASTNode[]): ReactElement {
  const rowGroups = parents.find(({ type }) => type === "table")?.children ?? [];
  const columnTexts = rowGroups
    .flatMap((group) => group.children)
    .map((row) => getNodeText(row.children[node.index]));
  return (
    <TableCell key={node.key} weight={getColumnWeight(columnTexts)}>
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
  text: (node) => node.content,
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
  table: (node, children) => <Table key={node.key}>{children}</Table>,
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
