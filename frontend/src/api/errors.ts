import { AxiosError } from "axios";

type ErrorParams = Record<string, unknown>;

interface ErrorBody extends ErrorParams {
  code: string;
  message: string;
  params?: ErrorParams;
  fields?: Record<string, unknown>;
}

interface ApiErrorOptions extends Pick<ErrorBody, "code" | "message" | "params" | "fields"> {
  status?: number;
  cause?: AxiosError;
}

const NO_RESPONSE_CODES: Record<string, string> = {
  [AxiosError.ETIMEDOUT]: "timeout",
  [AxiosError.ERR_CANCELED]: "cancelled",
};

/** The rejection value of every API request. */
export class ApiError extends Error {
  /** The server's error code, or `offline`, `timeout`, `cancelled` or `server_error`. */
  readonly code: string;
  /** The values that the translated message interpolates. */
  readonly params: ErrorParams;
  /** The validation errors by request field. */
  readonly fields: Record<string, unknown>;
  /** The HTTP status; undefined when no response arrived. */
  readonly status: number | undefined;

  constructor({ code, message, params = {}, fields = {}, status, cause }: ApiErrorOptions) {
    super(`${message} (code=${code})`, { cause });
    this.name = "ApiError";
    this.code = code;
    this.params = params;
    this.fields = fields;
    this.status = status;
  }
}

export function convertAxiosError(cause: AxiosError): ApiError {
  if (!cause.response) {
    const code = NO_RESPONSE_CODES[cause.code ?? ""] ?? "offline";
    return new ApiError({ code, message: cause.message, cause });
  }
  const { status, data } = cause.response;
  if (!isCodedError(data)) {
    return new ApiError({ code: "server_error", message: cause.message, status, cause });
  }
  const { code, message, fields, params, ...details } = data as ErrorBody;
  return new ApiError({ code, message, fields, params: { ...details, ...params }, status, cause });
}

/** True for an `ApiError`, a `BillingError` and an error body. */
export function isCodedError(value: unknown): value is { code: string; params?: ErrorParams } {
  return (
    typeof value === "object" && value !== null && "code" in value && typeof value.code === "string"
  );
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return isCodedError(error) && codes.includes(error.code);
}

/** True when no response arrived, so the server may or may not have processed the request. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, "offline", "timeout");
}

/** True when the server did not refuse the request's content, so a later attempt may succeed. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) {
    return false;
  }
  const { status } = error;
  return status === undefined || status === 401 || status === 429 || status >= 500;
}
