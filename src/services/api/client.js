import { create, isCancel } from 'axios';
import { isPrivateTransport } from '../../../domain/addresses.js';

const TIMEOUT_MS = 30_000;

/** A failed call. `status` is 0 where no answer came. */
class ApiError extends Error {
  constructor(status, { code, message = code, details = {} }) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

function toApiError({ response }) {
  if (!response) return new ApiError(0, { code: 'unreachable' });
  const { status, data, headers, config } = response;
  const sentAsBytes = config.responseType === 'arraybuffer' && headers['content-type']?.includes('json');
  const body = sentAsBytes ? JSON.parse(new TextDecoder().decode(data)) : data;
  // An answer in any other shape is from something in between, such as a proxy.
  return new ApiError(status, body?.error?.code ? body.error : { code: 'server_unavailable' });
}

function attachmentName(disposition) {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition);
  return encoded ? decodeURIComponent(encoded[1]) : /filename="?([^"]+)/i.exec(disposition)[1];
}

/** The API as one token sees it. Calls give the reply's body, or throw an ApiError. */
export function createApi({ apiUrl, token, onUnauthorised }) {
  if (!apiUrl || !isPrivateTransport(apiUrl)) throw new Error('API_URL must be an HTTPS address');

  const http = create({ baseURL: apiUrl, timeout: TIMEOUT_MS });
  http.interceptors.request.use((request) => {
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    return request;
  });
  http.interceptors.response.use(undefined, (error) => {
    if (isCancel(error)) throw error;
    if (error.response?.status === 401) onUnauthorised?.();
    throw toApiError(error);
  });
  const send = async (request) => (await http.request(request)).data;

  return {
    get: (url, params, signal) => send({ url, params, signal }),
    post: (url, data = {}, { timeout } = {}) => send({ method: 'post', url, data, timeout }),
    put: (url, data = {}) => send({ method: 'put', url, data }),
    delete: (url, data = {}) => send({ method: 'delete', url, data }),

    /** Sends `file` (from the device) with text `fields`. `onProgress` gets 0 to 1. */
    upload(url, { file, ...fields }, onProgress, { timeout = 0 } = {}) {
      const data = new FormData();
      for (const [name, value] of Object.entries({ ...fields, fileName: file.name })) {
        if (value !== undefined && value !== null) data.append(name, value);
      }
      data.append('file', file.part);
      const headers = { 'Content-Type': 'multipart/form-data' };
      const onUploadProgress = ({ progress = 0 }) => onProgress?.(progress);
      return send({ method: 'post', url, data, headers, timeout, onUploadProgress });
    },

    async download(url, params) {
      const { data, headers } = await http.get(url, { params, responseType: 'arraybuffer', timeout: 0 });
      const [mimeType] = headers['content-type'].split(';');
      return { name: attachmentName(headers['content-disposition']), mimeType, bytes: new Uint8Array(data) };
    },
  };
}
