import type { paths } from './generated/api';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathFor<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends { responses: object } ? Path : never;
}[keyof paths];

type JsonContent<Value> = Value extends { content: { 'application/json': infer Json } }
  ? Json
  : never;

export type PathParams<M extends Method, Path extends keyof paths> = paths[Path][M] extends {
  parameters: { path: infer Params };
}
  ? Params
  : never;

export type QueryParams<M extends Method, Path extends keyof paths> = paths[Path][M] extends {
  parameters: { query?: infer Query };
}
  ? Query
  : never;

export type RequestBody<M extends Method, Path extends keyof paths> = paths[Path][M] extends {
  requestBody: infer Body;
}
  ? Body extends { content: { 'multipart/form-data': unknown } }
    ? FormData
    : JsonContent<Body>
  : never;

export type ResponseBody<M extends Method, Path extends keyof paths> = paths[Path][M] extends {
  responses: { 200: infer Success };
}
  ? Success extends { content: { 'image/webp': unknown } }
    ? ArrayBuffer
    : JsonContent<Success>
  : void;
