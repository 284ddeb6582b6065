import { createContext, use } from "react";
import { createFormatter, type Formatter } from "@/domain/units/formatter";

export const FormatterContext = createContext(createFormatter("metric", true));

/** The formatter for the user's units and the phone's clock format. */
export function useFormatter(): Formatter {
  return use(FormatterContext);
}
