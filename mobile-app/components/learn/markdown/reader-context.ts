import { createContext, type ReactNode } from "react";
import type { LinkTarget } from "@/domain/learn/link-target";

export interface ReaderHandlers {
  renderImage(imageName: string, description?: string): ReactNode;
  openLink(target: LinkTarget): void;
}

/** Reaches the rules without a prop of `Markdown`, which parses and remounts its text whenever a prop changes. */
export const ReaderContext = createContext<ReaderHandlers>({ renderImage: () => null, openLink: () => {} });
