import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeHttpRequest = {
  requestId: string;
  method: string;
  url: string;
  /** Header values by name. */
  headers: CodegenTypes.UnsafeObject;
  bodyText: string | null;
  /** An absolute path. */
  bodyFilePath: string | null;
  timeoutMs: number;
  maxResponseBytes: number;
  /** Lower-case prefixes of the content types to download. An empty array accepts every type. */
  bodyContentTypes: string[];
  prefersTextBody: boolean;
};

export type NativeHttpResponse = {
  status: number;
  /** iOS joins the values of a repeated header with ", ". Android lists each one. */
  headers: Array<{ name: string; value: string }>;
  body: string;
  /** iOS also uses base64 for a text body that is not valid UTF-8. */
  isBodyBase64: boolean;
  isTruncated: boolean;
};

export type NativeHttpFailure = {
  reason: 'cancelled' | 'timeout' | 'bodyFileMissing' | 'network';
  /** `false` only if no byte of the request was written to a connection. */
  hasRequestStarted: boolean;
};

export type NativeHttpResult = {
  /** Present unless `failure` is. */
  response?: NativeHttpResponse;
  failure?: NativeHttpFailure;
};

export type UploadProgressEvent = {
  requestId: string;
  sentByteCount: number;
  totalByteCount: number;
};

export interface Spec extends TurboModule {
  sendRequest(request: NativeHttpRequest): Promise<NativeHttpResult>;
  cancelRequest(requestId: string): void;
  readonly onUploadProgress: CodegenTypes.EventEmitter<UploadProgressEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SheafHttpClient');
