import { loadRuntime } from "@/stores/runtime/runtime";

let controller;

afterEach(() => controller?.abort());

/** Starts the stores of app without a screen, first killing the running ones. */
export function startRuntime(app) {
  controller?.abort();
  controller = new AbortController();
  return loadRuntime(app, controller.signal);
}
