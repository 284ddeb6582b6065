import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join, resolve } from "node:path";
import { findArticleProblems } from "./article-problems";
import type { ContentLibrary } from "./content-library";
import { parseArticle } from "./parse-article";

/** Uses package resolution because the app's Jest tests load this module, and Jest has no `import.meta.url`. */
function resolveContentDirectory(): string {
  const apiModulePath = createRequire(resolve("package.json")).resolve("@leeway/server/api");
  return join(dirname(apiModulePath), "content");
}

function readTextFiles(directory: string, extension: string): Map<string, string> {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith(extension));
  return new Map(fileNames.map((fileName) => [fileName, readFileSync(join(directory, fileName), "utf8")]));
}

/** Throws if any article is invalid, so that the server does not start with broken content. */
export function loadContentLibrary(directory: string = resolveContentDirectory()): ContentLibrary {
  const images = readTextFiles(join(directory, "images"), ".svg");
  const articles = [...readTextFiles(directory, ".md")]
    .map(([fileName, source]) => parseArticle(fileName, source, images))
    .sort((first, second) => first.order - second.order);

  const problems = articles.flatMap((article) => findArticleProblems(article, articles, images));
  if (problems.length > 0) throw new Error(`Invalid content in ${directory}:\n${problems.join("\n")}`);

  return { items: articles.map((article) => article.item), images };
}
