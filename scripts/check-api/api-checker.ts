import axios from "axios";

import { type ApiError, isNotFoundError } from "@/api/api-error";
import {
  createEndpointResource,
  type EndpointResource,
} from "@/api/content-api/endpoint";
import { createHttpClient, type HttpClient } from "@/api/http-client";
import { SECOND_MS } from "@/lib/durations";

import { inspectBody } from "./inspect-body";

export interface CallResult {
  url: string;
  problems: string[];
}

export interface Report {
  calls: CallResult[];
  /** Whether each optional feature was found. */
  features: Record<string, boolean>;
}

/** Describes what is wrong with a response that the app's schema accepts. */
type Rule<Value> = (value: Value, body: unknown) => string[];

export function createNextPageEndpoint<Value>(
  firstPage: EndpointResource<Value>,
  cursor: string,
): EndpointResource<Value> {
  return createEndpointResource({
    ...firstPage,
    params: { ...firstPage.params, cursor },
  });
}

/** Sends GET requests with the app's HTTP client, and collects the report. */
export class ApiChecker {
  readonly report: Report = { calls: [], features: {} };
  private readonly httpClient: HttpClient;

  constructor(private readonly baseUrl: string) {
    this.httpClient = createHttpClient({ baseUrl });
  }

  /** Resolves to the value that the app would use, if there is one. */
  async checkCall<Value>(
    resource: EndpointResource<Value>,
    rule?: Rule<Value>,
  ): Promise<Value | undefined> {
    const url = resource.key;
    let body: unknown = null;
    try {
      body = await this.httpClient.sendRequest({ url });
    } catch (error) {
      if (!(resource.isOptional && isNotFoundError(error))) {
        this.addProblems(url, [(error as ApiError).message]);
        return undefined;
      }
    }

    const { value, problems } = inspectBody(resource, body, this.baseUrl);
    this.addProblems(url, problems);
    if (value !== undefined && rule) this.addProblems(url, rule(value, body));
    return value;
  }

  /** The response headers, which the app's client hides. Undefined on failure. */
  async fetchHeaders(
    resource: EndpointResource<unknown>,
  ): Promise<Record<string, unknown> | undefined> {
    const response = await axios
      .get(resource.key, {
        baseURL: this.baseUrl,
        signal: AbortSignal.timeout(10 * SECOND_MS),
      })
      .catch(() => undefined);
    return response?.headers;
  }

  addProblems(url: string, problems: string[]): void {
    const call = this.report.calls.find((candidate) => candidate.url === url);
    if (call) call.problems.push(...problems);
    else this.report.calls.push({ url, problems: [...problems] });
  }

  /** Marks a feature as found if any sample shows it. */
  recordFeature(name: string, isFound: boolean): void {
    this.report.features[name] ||= isFound;
  }

  /** Records each field as a feature that is found if any record has it. */
  recordFields<Item extends object>(
    recordName: string,
    records: (Item | null | undefined)[] | undefined,
    fields: (keyof Item & string)[],
  ): void {
    for (const field of fields) {
      const isFound = records?.some((record) => record?.[field] !== undefined);
      this.recordFeature(`${recordName}.${field}`, isFound ?? false);
    }
  }
}
