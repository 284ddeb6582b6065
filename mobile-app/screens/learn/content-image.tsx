import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ArticleImage } from "@/components/learn/article-image";
import { useStores } from "@/composition/app-context";
import type { ArticleVersion } from "@/stores/learn/content-files";

interface ContentImageProps {
  article: ArticleVersion;
  imageName: string;
  description?: string;
}

export function ContentImage({ article, imageName, description }: ContentImageProps): ReactElement {
  const { data, isError } = useQuery(useStores().content.getImageQuery(article, imageName));
  return <ArticleImage svg={data} hasFailed={isError} description={description} />;
}
