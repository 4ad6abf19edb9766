export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  getHeader(name: string): string | null;
  body: string;
}

export interface Http {
  /** Resolves when the whole body has arrived. Rejects on a network error and when `signal` aborts. */
  get(request: HttpRequest): Promise<HttpResponse>;
}
