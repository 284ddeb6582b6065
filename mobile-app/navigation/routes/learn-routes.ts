import { ArticleScreen } from "@/screens/learn/article-screen";

export const LEARN_ROUTES = { Article: ArticleScreen };
