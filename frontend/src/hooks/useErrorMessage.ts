import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { isCodedError } from "@/api/errors";

/** Returns a function that translates any error, or a stored `{code, params}`, for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      const defaultValue = t("errors.unknown");
      return isCodedError(error)
        ? t(`errors.${error.code}`, { ...error.params, defaultValue })
        : defaultValue;
    },
    [t],
  );
}
