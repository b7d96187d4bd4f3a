import axios, { AxiosError } from 'axios';

/** Makes requests whose path starts with `pathPrefix` fail without a response. */
export function failRequests(pathPrefix: string, errorCode: string): void {
  axios.interceptors.request.use((config) => {
    if (config.url?.startsWith(pathPrefix)) throw new AxiosError('request failed', errorCode);
    return config;
  });
}

/** Leaves requests to `path` pending. The result resolves when the first one starts. */
export function hangRequests(path: string): Promise<void> {
  return new Promise((resolve) => {
    axios.interceptors.request.use((config) => {
      if (config.url !== path) return config;
      resolve();
      return new Promise(() => {});
    });
  });
}

/** Withholds the responses to `path` until the promise that `waitForRelease` returns resolves. */
export function delayResponses(path: string, waitForRelease: () => Promise<unknown>): void {
  axios.interceptors.response.use(async (response) => {
    if (response.config.url === path) await waitForRelease();
    return response;
  });
}

/** Undoes the functions above for later requests. It also runs after each test. */
export function restoreRequests(): void {
  axios.interceptors.request.clear();
  axios.interceptors.response.clear();
}
