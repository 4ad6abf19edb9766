/** Sets the process time zone until the end of the current test. Available in the `logic` project. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}
