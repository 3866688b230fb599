import axios, {
  type AxiosAdapter,
  type AxiosError,
  type AxiosInstance,
} from 'axios';
import type {ErrorResponse} from '../../types/api';
import {AppError} from '../../utils/errors';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiConfig = {baseUrl: string; adapter?: AxiosAdapter};
export type ApiCredentials = {token: string; onUnauthorized: () => void};

function convertAxiosError(
  error: AxiosError<Partial<ErrorResponse> | undefined>,
): AppError {
  if (!error.response) {
    return new AppError(
      error.code === 'ETIMEDOUT' ? 'request_timeout' : 'network_unavailable',
    );
  }
  const {data, status} = error.response;
  if (data?.code) {
    return new AppError(data.code, {
      httpStatus: status,
      itemTitle: data.itemTitle,
    });
  }
  // A body without `code` comes from a proxy or a captive portal. Only its size limit is final.
  return new AppError(
    status === 413 ? 'request_too_large' : 'unexpected_response',
  );
}

/** Returns a client that is bound to one token and rejects only with AppError. */
export function createHttpClient(
  config: ApiConfig,
  credentials?: ApiCredentials,
): AxiosInstance {
  const client = axios.create({
    baseURL: config.baseUrl,
    adapter: config.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });

  client.interceptors.request.use(request => {
    if (credentials) {
      request.headers.Authorization = `Bearer ${credentials.token}`;
    }
    return request;
  });

  client.interceptors.response.use(
    response => {
      // A captive portal answers 200 with HTML.
      if (response.status !== 204 && typeof response.data !== 'object') {
        throw new AppError('unexpected_response');
      }
      return response;
    },
    axiosError => {
      const error = convertAxiosError(axiosError);
      if (error.isUnauthorized) {
        credentials?.onUnauthorized();
      }
      throw error;
    },
  );

  return client;
}
