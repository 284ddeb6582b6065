import { ContactScreen } from "@/screens/account/contact-screen";
import { DeleteAccountScreen } from "@/screens/account/delete-account-screen";
import { PasskeysScreen } from "@/screens/account/passkeys-screen";
import { ProductDetailScreen } from "@/screens/products/product-detail-screen";

export const ACCOUNT_ROUTES = {
  ProductDetail: ProductDetailScreen,
  Passkeys: PasskeysScreen,
  ContactManufacturer: ContactScreen,
  DeleteAccount: DeleteAccountScreen,
};
