import { ProductDetailScreen } from "@/screens/products/product-detail-screen";

export const ACCOUNT_ROUTES = { ProductDetail: ProductDetailScreen };
