/** A failed request. `status` is null when no HTTP response arrived. */
export class ApiError extends Error {
  constructor(code, status = null) {
    super(`API request failed with code "${code}" and status ${status}`);
    this.code = code;
    this.status = status;
  }
}

/** Converts an axios error. A proxy's error page has a status but not the API's JSON body. */
export function convertAxiosError({ response }) {
  if (!response?.status) {
    return new ApiError('no_response');
  }
  return new ApiError(response.data?.code ?? 'unexpected_response', response.status);
}
